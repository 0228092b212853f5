import type { WalletTransaction } from '@bluehour/core/api/wallet';
import { LIMITS } from '@bluehour/core/limits';
import { type Currency, formatMoney } from '@bluehour/core/money';
import { wallClock } from '@bluehour/core/wall-time';
import type { Command } from 'commander';
import { findAccount } from '../../accounts/staff';
import { listTransactions } from '../../wallet/history';
import { recordSupportEntry, type SupportEntry } from '../../wallet/support-entries';
import { readWallet } from '../../wallet/wallets';
import { defineCommand } from '../define-command';
import type { Desk } from '../desk';
import { refuse } from '../explain-failure';
import { readPrice } from '../values/prices';
import { readEmail, readName } from '../values/simple-values';
import { inColumns } from '../wording';

const HISTORY_HEADINGS = ['Time (UTC)', 'Type', 'Status', 'Amount', 'Reference', 'Details'];
const REFERENCE_HELP =
  'your transfer or case number, which the guest sees. It is recorded only once';

interface TypedEntry extends Pick<SupportEntry, 'type' | 'reason'> {
  email: string;
  amount: string;
  sign: 1 | -1;
  reference: string;
}

interface AdjustOptions {
  add?: string;
  take?: string;
  reference: string;
  reason: string;
}

function shortText(what: string): (text: string) => string {
  return (text) => readName(text, LIMITS.reasonLength) || refuse(`The ${what} cannot be empty.`);
}

function defineGuestCommand(wallet: Command, name: string, summary: string, example = ''): Command {
  const command = defineCommand(wallet, name, summary, `guest@example.com ${example}`);
  return command.argument('<email>', "the guest's address", readEmail);
}

function toHistoryRow(entry: WalletTransaction, currency: Currency): string[] {
  return [
    `${entry.createdAt.slice(0, 10)} ${wallClock(entry.createdAt)}`,
    entry.type,
    entry.status,
    formatMoney(entry.amountMinor, currency),
    entry.providerRef ?? entry.orderReference ?? '',
    [entry.venueName, entry.reason].filter(Boolean).join(': '),
  ];
}

async function show(desk: Desk, email: string, { all }: { all?: boolean }): Promise<void> {
  const { db, currency } = await desk.open();
  const account = await findAccount(db, email);
  const { balanceMinor } = await readWallet(db, account.id);
  desk.say(`${account.displayName} (${account.email}) has ${formatMoney(balanceMinor, currency)}.`);

  const rows: string[][] = [];
  let cursor: string | undefined;
  do {
    const page = await listTransactions(db, account.id, cursor);
    rows.push(...page.items.map((entry) => toHistoryRow(entry, currency)));
    cursor = page.nextCursor ?? undefined;
  } while (all && cursor);
  desk.say(rows.length > 0 ? inColumns([HISTORY_HEADINGS, ...rows]) : 'No transactions yet.');
  if (cursor) desk.say('Add --all to see the older ones too.');
}

async function record(desk: Desk, typed: TypedEntry): Promise<void> {
  const context = await desk.open();
  const money = (amountMinor: number): string => formatMoney(amountMinor, context.currency);
  const { type, reason, email, sign, reference } = typed;
  const sizeMinor = readPrice(typed.amount, context.currency);
  if (sizeMinor === 0) refuse('The amount must be more than zero.');

  const { id: profileId } = await findAccount(context.db, email);
  const entry = { type, reason, profileId, amountMinor: sign * sizeMinor, providerRef: reference };
  const { isRepeat, balanceMinor } = await recordSupportEntry(context, entry);
  const outcome = isRepeat
    ? `${reference} was already recorded, so nothing changed.`
    : `${money(sizeMinor)} ${sign > 0 ? 'added' : 'taken out'}, as ${type} ${reference}.`;
  desk.say(`${outcome} ${email} has ${money(balanceMinor)}.`);
}

export function addWalletCommands(program: Command, desk: Desk): void {
  const wallet = defineCommand(program, 'wallet', "A guest's money", 'show guest@example.com');

  defineGuestCommand(wallet, 'show', 'Show the balance and the latest transactions')
    .option('--all', 'show every transaction')
    .action((email: string, options: { all?: boolean }) => show(desk, email, options));

  defineGuestCommand(
    wallet,
    'withdraw',
    'Record a balance that you pay out. This sends no money',
    '18.00 --reference SEPA-1042',
  )
    .argument('<amount>', 'such as 18.00')
    .requiredOption('--reference <text>', REFERENCE_HELP, shortText('reference'))
    .action((email: string, amount: string, { reference }: { reference: string }) =>
      record(desk, { type: 'withdrawal', email, amount, sign: -1, reference }),
    );

  defineGuestCommand(
    wallet,
    'adjust',
    'Correct a balance, after a complaint or a chargeback',
    '--add 5.00 --reference CASE-77 --reason "Sorry for the wait"',
  )
    .option('--add <amount>', 'put this much into the wallet')
    .option('--take <amount>', 'take this much out of it')
    .requiredOption('--reference <text>', REFERENCE_HELP, shortText('reference'))
    .requiredOption('--reason <text>', 'why, in words for the guest', shortText('reason'))
    .action((email: string, { add, take, ...texts }: AdjustOptions) => {
      const amount = add || take;
      if (!amount || (add && take)) refuse('Give either --add or --take, with the amount.');
      return record(desk, { ...texts, type: 'adjustment', email, amount, sign: add ? 1 : -1 });
    });
}
