import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRelationsTo } from '@crm/domain/schema/relations';
import { assertError } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';
import { createValidRecord } from '../support/valid-values.ts';

const server = await startTestServer();
const owner = await server.signUpOwner();
const member = await owner.inviteMember();

const createContact = (values = {}, author = owner) =>
  author.createRecord('contacts', { firstName: 'Meera', ...values });
const mergeContacts = (survivor, duplicate, { discardedValues = {}, actor = owner } = {}) =>
  actor.send('POST', `/v1/contacts/${survivor.id}/merge`, {
    duplicateId: duplicate.id,
    discardedValues,
  });

for (const { source, fieldName } of listRelationsTo('contacts', 'link')) {
  test(`the survivor has the ${source} of both contacts`, async () => {
    const [survivor, duplicate] = [await createContact(), await createContact()];
    for (const contact of [survivor, duplicate]) {
      const { id } = await createValidRecord(owner, source);
      await owner.updateRecord(source, id, { [fieldName]: contact.id });
    }
    await mergeContacts(survivor, duplicate);
    assert.equal((await owner.listRecords(source, { [fieldName]: survivor.id })).length, 2);
  });
}

test('the duplicate is deleted', async () => {
  const duplicate = await createContact();
  await mergeContacts(await createContact(), duplicate);
  assertError(await owner.send('GET', `/v1/contacts/${duplicate.id}`), 404, 'not_found');
});

test("the duplicate fills only the survivor's blank fields", async () => {
  const duplicate = await createContact({
    firstName: 'M.',
    lastName: 'Rao',
    phone: '+12015550123',
  });
  const { body } = await mergeContacts(await createContact(), duplicate);
  assert.partialDeepStrictEqual(body, {
    firstName: 'Meera',
    lastName: 'Rao',
    phone: '+12015550123',
  });
});

for (const [fieldName, firstValue, secondValue, thirdValue] of [
  ['phone', '+12015550123', '+12015550124', '+12015550125'],
  ['email', 'home@example.com', 'work@example.com', 'new@example.com'],
]) {
  const createConflictingContacts = () =>
    Promise.all([firstValue, secondValue].map((value) => createContact({ [fieldName]: value })));

  test(`a differing ${fieldName} is refused without a choice`, async () => {
    const [survivor, duplicate] = await createConflictingContacts();
    assertError(await mergeContacts(survivor, duplicate), 409, 'conflict');
  });

  for (const [discardedValue, expectedValue] of [
    [firstValue, secondValue],
    [secondValue, firstValue],
  ]) {
    test(`discarding ${discardedValue} keeps ${expectedValue}`, async () => {
      const [survivor, duplicate] = await createConflictingContacts();
      const discardedValues = { [fieldName]: discardedValue };
      const { body } = await mergeContacts(survivor, duplicate, { discardedValues });
      assert.equal(body[fieldName], expectedValue);
    });
  }

  test(`the merge is refused when the discarded ${fieldName} was edited meanwhile`, async () => {
    const [survivor, duplicate] = await createConflictingContacts();
    await member.updateRecord('contacts', duplicate.id, { [fieldName]: thirdValue });
    const discardedValues = { [fieldName]: secondValue };
    assertError(await mergeContacts(survivor, duplicate, { discardedValues }), 409, 'conflict');
  });
}

test('e-mail addresses that differ only in case do not conflict', async () => {
  const survivor = await createContact({ email: 'meera@example.com' });
  const { body } = await mergeContacts(
    survivor,
    await createContact({ email: 'Meera@Example.com' }),
  );
  assert.equal(body.email, 'meera@example.com');
});

test('a repeated merge returns the same survivor', async () => {
  const [survivor, duplicate] = [await createContact(), await createContact({ lastName: 'Rao' })];
  const first = await mergeContacts(survivor, duplicate);
  const second = await mergeContacts(survivor, duplicate);
  assert.deepEqual([second.status, second.body], [200, first.body]);
});

test("a Member merges their own contact into someone else's", async () => {
  const response = await mergeContacts(await createContact(), await createContact({}, member), {
    actor: member,
  });
  assert.equal(response.status, 200);
});

test('a merge without the delete permission is refused and moves nothing', async () => {
  const duplicate = await createContact();
  const lead = await owner.createRecord('leads', { title: 'Gala', contactId: duplicate.id });
  const response = await mergeContacts(await createContact({}, member), duplicate, {
    actor: member,
  });
  assertError(response, 403, 'forbidden');
  assert.deepEqual(await owner.getRecord('leads', lead.id), lead);
});

test('a contact cannot be merged with itself', async () => {
  const contact = await createContact();
  assertError(await mergeContacts(contact, contact), 400, 'invalid');
});

test("another workspace's contact cannot be merged", async () => {
  const foreignContact = await createContact({}, await server.signUpOwner());
  assertError(await mergeContacts(await createContact(), foreignContact), 400, 'invalid');
});
