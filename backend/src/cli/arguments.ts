import { createRequiredTextSchema, MAX_TEXT_LENGTH } from '@jekpas/contracts';
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';

const PLATE_PATTERN = /^([A-Z]{1,2})(\d{1,4})([A-Z]{0,3})$/;

export function parseId(input: string): string {
  const { data: id } = z.uuid().safeParse(input.trim());
  if (!id) throw new InvalidArgumentError('Expected a UUID.');
  return id;
}

export function parseName(input: string): string {
  const { data: name } = createRequiredTextSchema(MAX_TEXT_LENGTH.personName).safeParse(
    input.replace(/\s+/g, ' '),
  );
  if (!name)
    throw new InvalidArgumentError(`Expected 1 to ${MAX_TEXT_LENGTH.personName} characters.`);
  return name;
}

/** Returns the printed form of an Indonesian plate: `l-4821-ab` gives `L 4821 AB`. */
export function parsePlate(input: string): string {
  const match = input
    .toUpperCase()
    .replace(/[\s.-]/g, '')
    .match(PLATE_PATTERN);
  if (!match) throw new InvalidArgumentError('Expected a plate such as "L 4821 AB".');
  return match.slice(1).join(' ').trim();
}
