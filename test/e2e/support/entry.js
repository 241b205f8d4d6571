import { button, expect, field, lettersTo, shown } from './journey.js';

export async function codeSentTo(page, address) {
  await expect(shown(page, `We sent it to ${address}`)).toBeVisible();
  return (await lettersTo(address))[0].text.match(/\d{6}/)[0];
}

/** From the sign-in form. `typed` is the address as the person writes it. */
export async function signInByCode(page, address, typed = address) {
  await field(page, 'Email or phone number').fill(typed);
  await button(page, 'Send me a code').click();
  await field(page, 'Six-digit code').fill(await codeSentTo(page, address));
  await button(page, 'Continue').click();
}
