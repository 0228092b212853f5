import type { OptionGroup } from '@bluehour/core/api/menus';
import { countOf } from '@bluehour/core/count-of';
import { LIMITS } from '@bluehour/core/limits';
import { type Currency, toDecimalText } from '@bluehour/core/money';
import { refuse } from '../explain-failure';
import { quoted } from '../wording';
import { readPrice } from './prices';
import { maskQuotedNames, readMaskedName, splitAt, unmask, writeName } from './quoted-names';
import { NAME_LENGTH } from './simple-values';

export const OPTIONS_EXAMPLE = 'Size: Single, Double +3.00; Extras (0-2): Lime, Mint +0.50';

// A comma between two digits is a decimal mark, as in "0,5 l +1,20".
const BETWEEN_OPTIONS = /\||(?<!\d),|,(?!\d)/;
const PRICED_OPTION = /^(.*?)(?:\( ?\+([^+]*\d[^+]*)\)|\+([^+]*\d[^+]*))$/;
const ENDS_LIKE_A_PRICE = /\p{Sc}|\d[.,]\d\d\)?$|\d ?[A-Z]{3}\)?$| [-−] ?[\d.,]+$/u;

const RUNS_TOGETHER = /\+ ?\d|\d,\d+,\d/;

type Option = OptionGroup['options'][number];

function readOwnName(masked: string, within: string): string {
  const name = readMaskedName(masked);
  if (!name || [...name].length > NAME_LENGTH)
    refuse(`${quoted(unmask(within))} needs a name of 1 to ${NAME_LENGTH} characters`);
  return name;
}

function withoutRepeats<Named extends { name: string }>(list: Named[]): Named[] {
  const seen = new Set<string>();
  for (const { name } of list) {
    if (seen.has(name)) refuse(`${quoted(name)} is there twice`);
    seen.add(name);
  }
  return list;
}

function readOption(masked: string, currency: Currency): Option {
  const [, label = masked, bracketed, price = bracketed] = PRICED_OPTION.exec(masked) ?? [];
  if (!price && ENDS_LIKE_A_PRICE.test(label)) {
    refuse(
      `${quoted(unmask(masked))} is ambiguous. Put + before an extra charge, or quotes around a name.`,
    );
  }
  if (RUNS_TOGETHER.test(label))
    refuse(
      `${quoted(unmask(masked))} is ambiguous. Put a comma and a space between options, or quotes around a name.`,
    );
  const priceMinor = price ? readPrice(unmask(price).trim(), currency) : 0;
  if (priceMinor >= LIMITS.amountMinor) refuse(`${quoted(unmask(masked))} costs too much`);
  return { name: readOwnName(label, masked), priceMinor };
}

function readChoiceCount(typed: string, optionCount: number): [min: number, max: number] {
  const text = typed.trim().toLowerCase();
  if (text === 'optional') return [0, 1];
  if (text === 'any') return [0, optionCount];
  const [, upTo, min, max] =
    /^(?:choose |pick )?(?:(up to )|(\d{1,3}) ?(?:\p{Pd}|to) ?)?([1-9]\d{0,2})$/u.exec(text) ??
    refuse(
      `(${unmask(typed)}) does not say how many to choose, as (2), (0-2), (optional) and (any) do. Put quotes around a name with brackets.`,
    );
  return [upTo ? 0 : Number(min ?? max), Number(max)];
}

function readGroup(masked: string, currency: Currency): OptionGroup {
  const [, label, count = '1', list] =
    /^([^:]*?)(?:\(([^():]*)\) ?)?:([^:]*)$/.exec(masked) ??
    refuse(`${quoted(unmask(masked))} is not a group of options. Write: ${OPTIONS_EXAMPLE}`);
  const name = readOwnName(label!, masked);
  const options = splitAt(list!, BETWEEN_OPTIONS).map((option) => readOption(option, currency));
  const [min, max] = readChoiceCount(count, options.length);
  if (max === 0 || min > Math.min(max, options.length))
    refuse(
      `nobody can choose ${count} of the ${countOf(options.length, 'option')} in ${quoted(name)}`,
    );
  return { name, min, max, options: withoutRepeats(options) };
}

/** A guest picks exactly one option of a group, unless brackets after its name say otherwise. */
export function readOptionGroups(cell: string, currency: Currency): OptionGroup[] {
  const groups = splitAt(maskQuotedNames(cell), /[;\n]/);
  return withoutRepeats(groups.map((group) => readGroup(group, currency)));
}

export function writeOptionGroups(groups: OptionGroup[], currency: Currency): string {
  const writeOption = ({ name, priceMinor }: Option): string =>
    writeName(name, { alwaysQuote: ENDS_LIKE_A_PRICE.test(name) || RUNS_TOGETHER.test(name) }) +
    (priceMinor > 0 ? ` +${toDecimalText(priceMinor, currency)}` : '');
  const writeGroup = ({ name, min, max, options }: OptionGroup): string => {
    const count = min === max ? `${max}` : `${min}-${max}`;
    const heading = count === '1' ? writeName(name) : `${writeName(name)} (${count})`;
    return `${heading}: ${options.map(writeOption).join(', ')}`;
  };
  return groups.map(writeGroup).join('; ');
}
