/** What a header's words suggest, in English and the larger European languages. Values have the last word. */
export const SUGGESTS = {
  date: /\b(date|day|datum|tag|fecha|dat[ao]|dia|jour|when|time)/,
  bookkeepingDate: /added|created|modified|updated|entered/,
  odometer: /odo|clock|reading|stand\b|tacho|compteur|kilometrage|kilometraje|contachilometri|hodometro|matar|przebieg/,
  trip: /trip|driven|travel|since|delta|diff|strecke|gefahren|teil|parcour|trajet|recorrid|percors|\bdist/,
  distance: /mileage|\b(mi|miles?|kms?|k)\b|kilomet|meilen/,
  volume:
    /\b(l|lt|ltrs?|qty|vol|qte)\b|\blit[erio]|\bgal|volum|quant|menge|cantidad|getankt|fuel|\bgas\b|petrol|diesel|benzin|sprit|essence|carburant|filled|pumped/,
  economy:
    /mpg|kpl|kmpl|km ?\/ ?l|l ?\/? ?100|100 ?km|econom|efficien|verbrauch|verbruik|\bconso|average|\bavg|mo?yenne|schnitt|(per|\/|pro) ?(km|mi)|\bcp[mk]\b|\bppm\b/,
  money:
    /price|cost|paid|spen[dt]|total|preis|kosten|betrag|prix|cout|montant|precio|prezzo|preco|prijs|importe|valor|\bpris|eur|usd|gbp|chf|[$£€]|\bpp[lg]\b|pence|cents/,
  total: /cost|paid|spen[dt]|total|amount|\bsum|kosten|betrag|gesamt|cout|montant|importe|valor|bedrag|spesa/,
  perUnit:
    /(\bper|\bpro|\bpar|\bpor|\bau|\bal|\/) ?(l\b|lit|gal|unit|g\b)|\bunit|\bpp[lg]\b|\bcp[lg]\b|\brate\b|liter ?pre?ij?s|gas price|fuel price/,
  hundredths: /\bppl\b|pence|cents?\b|\b(p|c|ct) ?\/ ?l|¢/,
  runningTotal: /cumul|running|to date|kumul|ytd/,
  other:
    /\b(id|no|nr|num|year|month|week|days?|zip|lat|lon|octane|capacity|speed|temp|percent|grade|rating)\b|%|#|latitude|longitude/,
  full: /full|filled|complet|\bvoll?\b|vollge|volltank|plein|lleno|pieno|cheio|\btop|brim/,
  partial: /partial|\bpart\b|teil|partiel|parcial|parzial|not full/,
  missed: /miss(ed|ing)|skip|reset|forgot|vergessen|verpasst|oubli|manqu/,
  vehicle: /\b(car|vehicle|auto|bike|truck|fahrzeug|kfz|vehicul[eo]|voiture|coche|veicolo|plate|reg|kennzeichen)\b/,
  model: /\b(model|modell|name)\b/,
  note: /note|comment|remark|memo|bemerk|notiz|kommentar|remarque|\bnota|observa|opmerk|description/,
} as const;
