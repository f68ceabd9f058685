export interface HelpLine {
  name: string;
  /** Completes "in …" and "Outside …". */
  countryName: string;
  isFree: boolean;
  callNumber: string;
  textNumber: string;
  /** The first message that the text service advertises. */
  textKeyword?: string;
  emergencyNumber: string;
}

export interface HelpLink {
  label: string;
  url: string;
  /** Shown when the device does not open `url`. */
  failureMessage: string;
}

export const DIRECTORY_LINK: HelpLink = {
  label: 'findahelpline.com',
  url: 'https://findahelpline.com',
  failureMessage: 'The page didn’t open. You can visit findahelpline.com in any browser.',
};

/** Keyed by ISO 3166-1 country code. Every service is confidential and open 24 hours a day. */
const HELP_LINES: Record<string, HelpLine> = {
  US: {
    name: '988 Suicide & Crisis Lifeline',
    countryName: 'the US',
    isFree: true,
    callNumber: '988',
    textNumber: '988',
    emergencyNumber: '911',
  },
  CA: {
    name: '9-8-8 Suicide Crisis Helpline',
    countryName: 'Canada',
    isFree: true,
    callNumber: '988',
    textNumber: '988',
    emergencyNumber: '911',
  },
  GB: {
    name: 'Samaritans and Shout',
    countryName: 'the UK',
    isFree: true,
    callNumber: '116 123',
    textNumber: '85258',
    textKeyword: 'SHOUT',
    emergencyNumber: '999',
  },
  IE: {
    name: 'Samaritans and Text About It',
    countryName: 'Ireland',
    isFree: true,
    callNumber: '116 123',
    textNumber: '50808',
    textKeyword: 'HELLO',
    emergencyNumber: '112',
  },
  AU: {
    name: 'Lifeline',
    countryName: 'Australia',
    isFree: false,
    callNumber: '13 11 14',
    textNumber: '0477 13 11 14',
    emergencyNumber: '000',
  },
  NZ: {
    name: '1737, Need to talk?',
    countryName: 'New Zealand',
    isFree: true,
    callNumber: '1737',
    textNumber: '1737',
    emergencyNumber: '111',
  },
};

/** `region` is a country code or a subdivision code such as "US-OH". */
export function findHelpLine(region: string | null): HelpLine | undefined {
  return region ? HELP_LINES[region.slice(0, 2)] : undefined;
}

function buildPhoneUrl(scheme: 'tel' | 'sms', phoneNumber: string): string {
  return `${scheme}:${phoneNumber.replaceAll(' ', '')}`;
}

export function buildCallLink({ callNumber }: HelpLine): HelpLink {
  return {
    label: `Call ${callNumber}`,
    url: buildPhoneUrl('tel', callNumber),
    failureMessage: `The call didn’t start. You can dial ${callNumber} from any phone.`,
  };
}

/** `textKeyword` is in the label, not the URL: Apple's `sms:` scheme specifies no message body. */
export function buildTextLink({ textNumber, textKeyword }: HelpLine): HelpLink {
  const instruction = textKeyword ? `${textKeyword} to ${textNumber}` : textNumber;
  return {
    label: `Text ${instruction}`,
    url: buildPhoneUrl('sms', textNumber),
    failureMessage: `Messages didn’t open. You can text ${instruction} from a mobile phone.`,
  };
}
