/** Sends plain text to an address from `readAddress`, by mail or SMS. */
export const deliver = ({ services }, address, { subject, text }) =>
  address.kind === 'email'
    ? services.mail.send({ to: address.value, subject, text })
    : services.sms.send({ to: address.value, text });
