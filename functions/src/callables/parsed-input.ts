import type { z } from 'zod';
import type {
  callableInputSchemas,
  CallableName,
} from '../../../src/domain/callables';

/** A callable's input after validation, with its defaults applied. */
export type ParsedInput<Name extends CallableName> = z.output<
  (typeof callableInputSchemas)[Name]
>;
