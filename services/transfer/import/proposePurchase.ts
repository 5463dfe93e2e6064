import { bestOf, jitter, shareOf, typical, type Profile } from './columnProfile';

interface Purchase {
  volume?: Profile;
  total?: Profile;
  unitPrice?: Profile;
  hundredthsPrice?: Profile;
}

const MOST_CANDIDATES = 12;
const FEWEST_TO_COMPARE = 4;

function isVolumeLike(column: Profile): boolean {
  const amount = typical(column.amounts);
  return amount >= 0.3 && amount <= 1000 && !column.suggests('perUnit') && !column.suggests('money');
}

/** Whether one column times another is about a third, once divided by `scale`. */
function multiplyTo(volume: Profile, price: Profile, total: Profile, scale: number): boolean {
  const isNear = (a: number, b: number) => Math.abs(a / b - 1) < 0.03;
  const results = volume.amounts.map((amount, i) => {
    const product = (amount * price.amounts[i]!) / scale;
    return product && total.amounts[i]
      ? isNear(product, total.amounts[i]) || isNear(product, total.readings[i]!)
      : null;
  });
  return shareOf(results) >= 0.7;
}

/** Three columns of which volume times price is the total. Of the two factors, the price is the steadier. */
function byProduct(columns: readonly Profile[]): Purchase | undefined {
  const triples = columns
    .filter(isVolumeLike)
    .flatMap((volume) =>
      columns.flatMap((price) =>
        columns
          .filter((total) => new Set([volume, price, total]).size === 3)
          .flatMap((total) =>
            [1, 100]
              .filter((scale) => multiplyTo(volume, price, total, scale))
              .map((scale) => ({ volume, price, total, scale })),
          ),
      ),
    );
  const found = bestOf(triples, ({ volume, price, total }) => {
    const isSteadier = jitter(price.amounts) < jitter(volume.amounts);
    const points = [volume.suggests('volume'), price.suggests('money'), total.suggests('money')];
    return (
      1 +
      2 * points.filter(Boolean).length +
      Number(isSteadier) +
      (typical(price.amounts) < typical(volume.amounts) ? 0.5 : 0)
    );
  });
  return (
    found && {
      volume: found.volume,
      total: found.total,
      [found.scale === 1 ? 'unitPrice' : 'hundredthsPrice']: found.price,
    }
  );
}

/** Whether a table's only money is per unit. A total swings with the volume, and a price per unit hardly moves. */
function isPerUnit(money: Profile, volume: Profile): boolean {
  if (money.suggests('perUnit') || money.suggests('hundredths')) return true;
  const amounts = money.amounts.filter(Number.isFinite);
  // A driver who always asks for 20 or 500 has steady totals too.
  const isRound = shareOf(amounts.map((amount) => amount % 5 === 0)) > 0.7;
  const asItIs = jitter(amounts);
  const perVolume = jitter(money.amounts.map((amount, i) => amount / volume.amounts[i]!));
  if (amounts.length >= FEWEST_TO_COMPARE && !isRound) {
    if (asItIs * 2 < perVolume) return true;
    if (perVolume * 2 < asItIs) return false;
  }
  return !money.suggests('total') && typical(amounts) < Math.min(typical(volume.amounts) * 0.6, 10);
}

/** Finds the volume and the money among a table's other numbers. */
export function proposePurchase(numbers: readonly Profile[], hasPriceCeiling: boolean): Purchase {
  const product = byProduct(numbers.slice(0, MOST_CANDIDATES));
  if (product) {
    // After a discount, what was paid is a little less than the product.
    const isNearTotal = ({ amounts }: Profile) =>
      Math.abs(typical(amounts) / typical(product.total!.amounts) - 1) < 0.2;
    const paid = numbers.find((column) => column.suggests('paid') && isNearTotal(column));
    return paid && !Object.values(product).includes(paid) ? { ...product, total: paid } : product;
  }

  const volume = bestOf(numbers.filter(isVolumeLike), (column) => {
    const amount = typical(column.amounts);
    return 1 + (column.suggests('volume') ? 3 : 0) + Number(amount >= 5 && amount <= 120);
  });
  if (!volume) return {};
  const rest = numbers.filter((column) => column !== volume);
  const isMoney = (column: Profile) =>
    column.suggests('money') || column.suggests('total') || column.suggests('perUnit');
  // Under a header that says nothing, a total still shows by following the volume.
  const followsVolume = ({ amounts }: Profile) =>
    jitter(amounts.map((amount, i) => amount / volume.amounts[i]!)) * 2 < jitter(amounts);
  const money = rest.some(isMoney)
    ? rest.filter(isMoney)
    : rest.filter((column) => !column.suggests('volume') && followsVolume(column));
  const total = money.find((column) => !isPerUnit(column, volume));
  // Beside a total that it does not multiply to, a column is a price per unit only if its header says so.
  const price = money.find((column) => (total ? column.suggests('perUnit') : isPerUnit(column, volume)));
  const amount = price ? typical(price.amounts) : 0;
  const inHundredths = amount > 50 && amount < 1000 && (hasPriceCeiling || price!.suggests('hundredths'));
  return {
    volume,
    total,
    [inHundredths ? 'hundredthsPrice' : 'unitPrice']: price,
  };
}
