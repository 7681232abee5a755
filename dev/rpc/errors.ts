import { isPrimitive } from 'es-toolkit/predicate/isPrimitive';
import { pickBy } from 'es-toolkit/object/pickBy';
import { CastError } from '../../src/shared/castError';

/** The classes that code tests for with `instanceof`, by their `name`. */
const errorClasses: Record<string, { prototype: Error }> = { CastError, RangeError, TypeError };

export interface PackedError {
  name: string;
  message: string;
}

export function packError(error: Error): PackedError {
  return { ...pickBy(error, isPrimitive), name: error.name, message: error.message };
}

export function unpackError(packed: PackedError): Error {
  const error = Object.assign(new Error(packed.message), packed);
  return Object.setPrototypeOf(error, (errorClasses[packed.name] ?? Error).prototype) as Error;
}
