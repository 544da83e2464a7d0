import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Groups the digits of an E.164 `phone` as its country does: "+52 55 5550 0142". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
