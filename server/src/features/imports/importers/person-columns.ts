import { formatContactName, splitFullName } from '@crm/domain/entities/contact';
import { toMatchKey } from '../match-key.ts';
import type { RowReader } from '../values/row-reader.ts';

export const ADDRESS_ALIASES = {
  phone: `phone number, phone no, phone value, telephone, telephone number, tel, tel no, mobile,
    mobile phone, mobile number, mobile no, mobile phone number, mob, cell, cell phone, cell number,
    whatsapp, whatsapp number, contact number, contact no, contact phone, primary phone, home phone,
    work phone, business phone, other phone, company main phone, phone mobile, phone work, phone home,
    telefon, telefonnummer, telefono, telefone, telefoon, handy, mobil, portable, movil, celular,
    telemovel`,
  email: `email address, email id, email value, mail, contact email, primary email, work email,
    home email, personal email, email work, email home, email adresse, courriel, correo,
    correo electronico`,
};

export const PERSON_ALIASES = {
  ...ADDRESS_ALIASES,
  name: `full name, display name, contact name, client name, customer name, your name, names, client,
    customer, person, nom, nombre, nome, naam`,
  firstName: 'given name, forename, first, vorname, prenom, voornaam',
  lastName: `family name, surname, last, nachname, nom de famille, apellido, apellidos, apelido,
    sobrenome, cognome, achternaam`,
  company: `company, company name, organization, organisation, organization name, organisation name,
    associated company, account name, business name, firma, empresa, societe`,
};

export interface Person {
  /** The full name, or the company's when the row has no other. */
  name: string | null;
  firstName: string | null;
  lastName: string | null;
  company: string | null;
  phone: string | null;
  email: string | null;
}

type Names = Pick<Person, 'name' | 'firstName' | 'lastName'>;

/** "Reed, Tom", but not "Beats, Ltd" or "Reed, Jr.". */
const LAST_NAME_FIRST =
  /^([\p{L}'’-]+), (?!(?:jr|sr|ii|iii|phd|md|esq|ltd|inc|llc|gmbh)\b)(\p{L}[\p{L} .'’-]+)$/iu;

function splitName(name: string): Omit<Names, 'name'> {
  const [, lastName, firstName] = LAST_NAME_FIRST.exec(name) ?? [];
  return lastName && firstName ? { firstName, lastName } : splitFullName(name);
}

function completeNames({ name, firstName, lastName }: Names): Names | null {
  const knownPart = firstName ?? lastName;
  if (knownPart === null) return name === null ? null : { name, ...splitName(name) };
  if (name !== null && toMatchKey(name).includes(toMatchKey(knownPart))) {
    return firstName && lastName ? { name, firstName, lastName } : { name, ...splitName(name) };
  }
  // Beside "Surname" or "Vorname", a column called "Name" holds the other part.
  const parts = { firstName: firstName ?? name, lastName: lastName ?? name };
  return { name: formatContactName(parts), ...parts };
}

export function readPerson(row: RowReader<keyof Person>): Person {
  const company = row.readText('company');
  const names = completeNames({
    name: row.readText('name'),
    firstName: row.readText('firstName'),
    lastName: row.readText('lastName'),
  }) ?? { name: company, firstName: company, lastName: null };
  return { ...names, company, phone: row.readPhone('phone'), email: row.readEmail('email') };
}
