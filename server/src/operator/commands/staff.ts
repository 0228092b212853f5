import type { Command } from 'commander';
import { grantStaff, listStaff, revokeStaff } from '../../accounts/staff';
import { defineCommand, defineVenueCommand } from '../define-command';
import type { Desk } from '../desk';
import { readEmail } from '../values/simple-values';
import { inColumns } from '../wording';

const EMAIL_HELP = 'the address that they sign in with';

export function addStaffCommands(program: Command, desk: Desk): void {
  const staff = defineCommand(
    program,
    'staff',
    'Who sees the staff screens',
    'list "Café Lumière"',
  );

  defineVenueCommand(
    staff,
    'grant',
    'Make someone staff, even before their first sign-in',
    'bar@example.com',
  )
    .argument('<email>', EMAIL_HELP, readEmail)
    .action(async (typedVenue: string, email: string) => {
      const { context, venue } = await desk.openVenue(typedVenue);
      const { staffAt } = await grantStaff(context, venue.id, email);
      const moved = staffAt && staffAt.id !== venue.id ? `, and no longer at ${staffAt.name}` : '';
      desk.say(`${email} is staff at ${venue.name}${moved}.`);
    });

  defineCommand(staff, 'revoke', 'Take the staff screens away, at once', 'bar@example.com')
    .argument('<email>', EMAIL_HELP, readEmail)
    .action(async (email: string) => {
      const { staffAt } = await revokeStaff(await desk.open(), email);
      desk.say(
        staffAt ? `${email} is no longer staff at ${staffAt.name}.` : `${email} was not staff.`,
      );
    });

  defineVenueCommand(staff, 'list', "List a venue's staff").action(async (typedVenue: string) => {
    const { context, venue } = await desk.openVenue(typedVenue);
    const people = await listStaff(context, venue.id);
    if (people.length === 0) desk.say(`${venue.name} has no staff yet.`);
    desk.say(inColumns(people.map(({ email, displayName }) => [email, displayName])));
  });
}
