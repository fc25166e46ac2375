import * as v from 'valibot';
import {
  currencyField,
  defineText,
  emailField,
  nameField,
  regionField,
  timeZoneField,
} from '../schema/field-types.ts';
import type { Field } from '../schema/field.ts';
import type { RecordOf } from '../schema/registry.ts';

const MAX_PASSWORD_LENGTH = 256;

/** A password that is being verified; the minimum length applies only when one is chosen. */
const currentPasswordField: Field<string> = {
  columnType: 'text',
  schema: v.pipe(
    v.string('Enter your password.'),
    v.nonEmpty('Enter your password.'),
    v.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
  ),
};

const newPasswordField: Field<string> = {
  columnType: 'text',
  schema: v.pipe(currentPasswordField.schema, v.minLength(8, 'Use at least 8 characters.')),
};

const codeField = defineText(32);

export const emailFields = { email: emailField };

export const signInFields = { email: emailField, password: currentPasswordField };

const newAccountFields = { displayName: nameField, email: emailField, password: newPasswordField };

export const createWorkspaceFields = {
  ...newAccountFields,
  workspaceName: nameField,
  currency: currencyField,
  timeZone: timeZoneField,
  region: regionField,
};

export const joinWorkspaceFields = { ...newAccountFields, inviteCode: codeField };

export const RESET_CODE_LIFETIME_MINUTES = 30;

export const resetPasswordFields = {
  email: emailField,
  code: codeField,
  password: newPasswordField,
};

export const confirmPasswordFields = { currentPassword: currentPasswordField };

export const changePasswordFields = { ...confirmPasswordFields, password: newPasswordField };

export const changeEmailFields = { email: emailField, ...confirmPasswordFields };

export const tokensSchema = v.object({ token: v.string(), refreshToken: v.string() });
export type Tokens = v.InferOutput<typeof tokensSchema>;

export interface SignInResponse extends Tokens {
  member: RecordOf<'members'>;
  workspace: RecordOf<'workspaces'>;
}

export const memberInviteSchema = v.object({
  inviteCode: v.string(),
  expiresAt: v.string(),
  /** Opens the sign-up screen with the code filled in. */
  url: v.string(),
  canSendByMail: v.boolean(),
});
export type Invite = v.InferOutput<typeof memberInviteSchema>;

/** A session, as its member sees it. */
export const deviceSchema = v.object({
  id: v.string(),
  name: v.string(),
  isMobile: v.boolean(),
  isCurrent: v.boolean(),
  signedInAt: v.string(),
  /** The last token refresh, so it lags real use by up to an access token's lifetime. */
  lastActiveAt: v.string(),
});
export type Device = v.InferOutput<typeof deviceSchema>;

export interface DeviceList {
  items: Device[];
}
