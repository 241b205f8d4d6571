import { ITEM_KINDS } from './itemKinds.js';
import { expect } from '../support/journey.js';

/** One member's device in the fault drill, with a record of what they have sent. */
export default class Sender {
  sentValues = { post: [], message: [], rsvp: [] };

  constructor({ person, page, connection, family, event }) {
    Object.assign(this, { person, page, connection, family, event, context: page.context() });
  }

  get kind() {
    return ITEM_KINDS[this.kindName];
  }

  get sentCount() {
    return Object.values(this.sentValues).flat().length;
  }

  async openScreen(kindName) {
    await this.kind?.close?.(this.page);
    this.kindName = kindName;
    await this.kind.open(this.page);
  }

  /** Starts the app in a new tab, opens the current screen and returns the page. */
  async openTab() {
    const page = await this.context.newPage();
    await page.goto('/');
    await this.kind.open(page);
    return page;
  }

  /** Fills in the next item without submitting it, and returns its value. */
  async enterItem(page = this.page) {
    const value = this.kind.createValue(this.person, this.sentValues[this.kindName].length);
    await this.kind.enter?.(page, value);
    return value;
  }

  async submitItem(value, page = this.page) {
    await this.kind.submit(page, value);
    await this.kind.waitUntilAccepted(page, value);
    this.sentValues[this.kindName].push(value);
  }

  async sendItems(itemCount, page = this.page) {
    for (let index = 0; index < itemCount; index += 1)
      await this.submitItem(await this.enterItem(page), page);
  }

  async waitUntilOutboxEmpty() {
    const listEntries = () =>
      this.page.evaluate(() => Object.entries(localStorage).filter(([key]) => key.includes('/outbox/')));
    // Firestore's reconnection backoff can reach 60 seconds.
    await expect.poll(listEntries, { intervals: [100], timeout: 90_000 }).toEqual([]);
  }

  /** Asserts that the server has each sent value of `kindName` once, in order. */
  async expectStored(kindName) {
    const { listStored, listExpected } = ITEM_KINDS[kindName];
    const expected = listExpected(this.sentValues[kindName]);
    expect(await listStored(this), `${kindName} values of ${this.person.name}`).toEqual(expected);
  }

  /** Each commit creates one receipt, so this also counts the RSVPs that were later overwritten. */
  countCommits() {
    return this.family.count({ from: `members/${this.person.uid}/receipts` });
  }
}
