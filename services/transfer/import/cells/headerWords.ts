import { namesOtherTank } from '@/domain/log/otherTanks';

import { plain } from './cells';

/** What a header's words suggest, in English and the larger languages. They only rank the readings that the values allow. */
export const SUGGESTS = {
  date: /\b(date|day|datum|tag|fecha|dat[ao]|dia|jour|when|time|tarih|tanggal|paiva|pvm)|дата|日付|日期/,
  bookkeepingDate: /added|created|modified|updated|entered/,
  odometer:
    /odo|clock|reading|stand\b|tacho|compteur|kilometrage|kilometraje|contachilometri|hodometro|matar|przebieg|mittari|пробег|одометр|メーター|総走行|積算/,
  trip: /trip|driven|travel|since|delta|diff|strecke|gefahren|teil|parcour|trajet|recorrid|percors|\bdist/,
  distance: /mileage|\b(mi|miles?|kms?|k)\b|kilomet|meilen|\bmill(as|a)\b|milhas|км|走行距離/,
  volume:
    /\b(l|lt|lit|ltrs?|qty|vol|qte)\b|\blit[erio]|\bgal|volum|quant|menge|cantidad|getankt|ilosc|литр|объем|給油量/,
  fuel: /fuel|\bgas\b|petrol|diesel|benzin|sprit|essence|carburant|paliw|filled|pumped/,
  economy:
    /mpg|kpl|(mi\w*|km\w*) ?(per|\/) ?(gal|l)|расход|燃費|kmpl|km ?\/ ?l|l ?\/? ?100|100 ?km|econom|efficien|verbrauch|verbruik|\bconso|average|\bavg|mo?yenne|schnitt|(per|\/|pro) ?(km|mi)|\bcp[mk]\b|\bppm\b/,
  money:
    /price|cost|paid|spen[dt]|total|preis|kosten|betrag|prix|cout|montant|precio|prezzo|preco|prijs|importe|valor|\bpris|\bcena|koszt|eur|usd|gbp|chf|\b(kr|kc)\b|zł|[$£¥฿\u20A0-\u20BF]|gasto|tutar|fiyat|hinta|harga|\btien\b|biaya|цена|сумма|стоимость|金額|単価|\bpp[lg]\b|pence|cents/,
  total:
    /cost|paid|spen[dt]|total|gross|brutto|invoice|\bbill\b|gasto|tutar|сумма|金額|\bsum|kosten|betrag|gesamt|cout|montant|importe|valor|bedrag|spesa|koszt/,
  amount: /amount|\bamt\b/,
  paid: /paid|bezahlt|\bpaye|pagad|pagat|betaald/,
  perUnit:
    /(\bper|\bpro|\bpar|\bpor|\bau|\bal|\bza|\/) ?(l\b|lit|gal|unit|g\b)|\bunit ?(price|cost)|unitai?r|\bpp[lg]\b|\bcp[lg]\b|\brate\b|liter ?pre?ij?s|lit\w* (price|fiyat)|цена за|単価/,
  hundredths: /\bppl\b|pence|cents?\b|\b(p|c|ct) ?\/ ?l|\bp$|¢/,
  runningTotal: /cumul|running|to date|kumul|ytd|so far/,
  other:
    /\b(id|no|nr|num|year|month|week|days?|zip|lat|lon|octane|capacity|speed|temp|percent|grade|rating|left|remaining|level|range|adblue|def|oil|wash|stop|park|parking|pressure|psi|ethanol|co2|points|toll)\b|^(fuel |sales )?(tax|vat|discount)\b|%|#|latitude|longitude/,
  full: /full|\bfill|complet|\bvoll?\b|voll?ge|volltank|plein|lleno|pieno|cheio|pełn|topped|the top|brim|tays|tayt|penuh|полн|満タン/,
  partial:
    /partial|\bpart\b|incomplet|unvoll|\bhal[fb]|неполн|teil|partiel|parcial|parzial|\btop ?up|\b(not?|non|nicht|niet|pas) (full|vol|plein|lleno|pieno)/,
  missed: /miss(ed|ing)|skip|^reset|forgot|vergessen|verpasst|oubli|manqu/,
  vehicle:
    /\b(car|vehicle|auto|bike|truck|fahrzeug|kfz|vehicul[eo]|voiture|coche|veicolo|plate|reg|kennzeichen|veiculo|carro|pojazd|arac|kendaraan)\b|^unit ?(#|no\b|num)|авто|машина/,
  fuelName:
    /fuel|\bgas (type|grade)|\bgrade\b|product|kraftstoff|sorte|spritart|carburant|combusti|brandstof|paliw|\bbbm\b|jenis|油種|燃料/,
  octane: /octan|oktan|\bgrade\b|\bron\b/,
  station:
    /station|stacja|tankstelle|gasolinera|estacion|\bposto\b|\bspbu\b|\bbrand\b|vendor|retailer|\bstore\b|garage|location|\bplace\b|\bwhere\b|\b(ort|lieu|lugar|local|lokasi)\b|スタンド|給油所|場所/,
  /** Unlike "Amount" or "Qty", these can mean nothing else. */
  onlyVolume: /\b(l|lt|ltrs?|vol|kwh)\b|\blit[erio]|\bgal|volum|spritmenge|getankt|литр|給油量/,
  service: /servi[cs]|mainten|repair|repar|expense|wartung|entretien|manten|manuten|perawatan|整備|\bwork\b|\bjob\b/,
  balance: /balance|saldo|solde|kontostand|残高/,
  identifier: /\b(id|guid|uuid|lat|lon|latitude|longitude|make|model|path|url)\b/,
  model: /\b(model|modell|name)\b/,
  note: /note|comment|remark|memo|bemerk|notiz|kommentar|remarque|\bnota|observa|opmerk|description|keterangan|catatan|\bobs\b|メモ|備考/,
} as const;

/** Without the words that only count or add up the unit after them: "Total litres" is no money, and "No. of" no serial. */
export function withoutCounting(words: string): string {
  const isMeasured = /\b(l|lit[erio]\w*|gal\w*|mi|miles?|mileage|kms?|kilomet\w*|distance)\b/.test(words);
  return isMeasured ? words.replace(/\btotale?s?\b|(\bno|\bnum|#) of\b/g, '') : words;
}

/** In a column that says what each row is. */
export const ROW_KINDS = {
  fuel: /^(fuel|gas(oline)?|petrol|diesel|fill.?up|refuel\w*|tanken|benzin|super( ?(e\d+|plus))?|carburant|essence|gazole|gasolina|bensin|ガソリン)$/,
  other:
    /\boil\b|servic|mainten|repair|wash|t[iy]res?\b|insur|\btax|toll|parking|adblue|wartung|entretien|olwechsel|inspe[ck]t|vidange|aceite|\bmot\b|brakes?\b|batter|filter|wiper|\b(tuv|hu)\b|repar|reifen|versicher|steuer\b|wasche|werkstatt|bremse|\bpneus?\b|neumatic|assurance|\bseguro\b|lava(ge|do)|revis[ai]|controle technique|\b(itv|ipva|oli|oleo|taller)\b|man(teni|uten)|servis|bengkel|pajak|asuransi|\bcuci\b|オイル|タイヤ|車検|点検|整備|修理|洗車|保険/,
} as const;

const FUEL_NAME =
  /^((super|premium|regular|bio) ?)?(petrol|gasoline|unleaded|diesel|super|premium|regular|midgrade|benzin|bensin|essence|gazole|gasolina|eth?anol|alcool|e ?\d{1,3}|sp ?9[58]|lpg|gpl|autogas|pertalite|pertamax|solar)\b.{0,12}$|^(レギュラー|ハイオク|軽油)$/;

export const isFuelName = (cell: string) => FUEL_NAME.test(plain(cell)) || namesOtherTank(cell);
