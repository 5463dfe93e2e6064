// Metro keeps all of a library that it bundles, and this entry to zod is a ninth the size of the others.
import { z } from 'zod/v3';

import type { FillUp } from '@/domain/log/records';
import type { Exact } from '@/domain/numbers/decimal';
import type { VolumeUnit } from '@/domain/numbers/units';
import type { InputError, Report } from '@/utils/typedFields';

export type FieldError =
  | InputError
  | { readonly code: 'noUnit' | 'noOdometer' | 'noVolume' | 'zeroTotal' | 'costInHundredths' }
  | { readonly code: 'noInterval' | 'noRenewalMonths' | 'noDueDate' | 'noServiceReading' }
  | { readonly code: 'odometerClash'; readonly other: FillUp }
  | { readonly code: 'impossibleVolume'; readonly volume: Exact; readonly unit: VolumeUnit }
  | { readonly code: 'unclearCost'; readonly asThousands: Exact }
  | { readonly code: 'costTooFine'; readonly places: number };

export type ReportError = Report<FieldError>;

/** Reads a form's values as a record, or reports an error on at least one field and returns nothing. */
export type FormReader<Values, Result> = (
  values: Values,
  errorOn: (field: keyof Values & string) => ReportError,
) => Result | undefined;

/** For reading a form as it is being typed, when only a complete result is of use. */
export const ignoreErrors = (): ReportError => () => undefined;

/** One step reads every field, so that all errors appear at once, those between fields included. */
export function formSchema<Values, Result>(
  read: FormReader<Values, Result>,
  messageFor: (error: FieldError) => string,
) {
  return z.custom<Values>().transform(
    (values, context) =>
      read(values, (field) => (error) => {
        context.addIssue({ code: 'custom', path: [field], message: messageFor(error) });
        return undefined;
      }) ?? z.NEVER,
  );
}
