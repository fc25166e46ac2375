const PHONE_TABS = ['Dashboard', 'Leads', 'Events', 'Contacts', 'Tasks', 'More'];

/** Drives the app by accessible names. Screens in the background never match. */
export class AppPage {
  page;

  constructor(page) {
    this.page = page;
  }

  get isPhone() {
    return this.page.viewportSize().width < 900;
  }

  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  /** Narrows `locator` to the screen in front: the others stay mounted, hidden or inert. */
  filterActive(locator) {
    return locator.and(this.page.locator(':not([inert] *)')).filter({ visible: true });
  }

  getByRole(role, name) {
    return this.filterActive(this.page.getByRole(role, { name, exact: true })).last();
  }

  getText(text) {
    return this.filterActive(this.page.getByText(text, { exact: true })).first();
  }

  getButton(name) {
    return this.getByRole('button', name);
  }

  getField(label) {
    return this.filterActive(this.page.getByLabel(label, { exact: true })).last();
  }

  pressButton(name) {
    return this.getButton(name).click();
  }

  /** Opens the list row or card that contains `text`. */
  async openRow(text) {
    const rows = this.filterActive(this.page.getByRole('button')).filter({ hasText: text });
    const row = await rows.first().elementHandle();
    await rows.first().click();
    // Navigation renders later; until it does, the next step would find this screen's controls.
    await this.page.waitForFunction(
      (element) => !element.checkVisibility() || element.closest('[inert]'),
      row,
    );
  }

  openTab(name) {
    return this.filterActive(this.page.getByRole('main').getByRole('tab', { name })).click();
  }

  async fillFields(valueByLabel) {
    for (const [label, value] of Object.entries(valueByLabel))
      await this.getField(label).fill(value);
  }

  /** Chooses from the open dialog's list. */
  chooseOption(name) {
    return this.dialog.getByRole('button', { name }).first().click();
  }

  /** Opens the picker labelled `label`, and chooses from it. */
  async pickOption(label, name) {
    await this.filterActive(this.page.getByRole('button', { name: `${label}:` }))
      .last()
      .click();
    await this.chooseOption(name);
  }

  async chooseMenuAction(name) {
    await this.pressButton('More actions');
    await this.chooseOption(name);
  }

  async openDestination(name) {
    const isUnderMore = this.isPhone && !PHONE_TABS.includes(name);
    const navigation = this.page.getByRole('navigation');
    const tabName = isUnderMore ? 'More' : name;
    await navigation.getByRole('tab', { name: tabName }).click();
    // A changed form asks in a dialog before it lets the tab open.
    await navigation
      .getByRole('tab', { name: tabName, selected: true })
      .or(this.dialog)
      .first()
      .waitFor();
    if (isUnderMore) await this.pressButton(name);
  }

  async storeCredentials({ url, member, token, refreshToken }) {
    await this.page.goto(`${url}/icon.svg`);
    const credentials = JSON.stringify({ memberId: member.id, token, refreshToken });
    await this.page.evaluate((value) => localStorage.setItem('credentials', value), credentials);
  }

  /** Opens `path` with the session of an `ApiClient`, skipping the sign-in form. */
  async openSignedIn(apiClient, path = '/') {
    await this.storeCredentials(apiClient);
    await this.page.goto(apiClient.url + path);
    await this.page.getByRole('navigation').waitFor();
  }
}
