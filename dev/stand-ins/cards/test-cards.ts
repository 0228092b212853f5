export interface TestCard {
  number: string;
  does: string;
  status: 'succeeded' | 'failed' | 'requires_customer_action';
}

/** The numbers of Hyperswitch's own dummy connector. */
export const TEST_CARDS = {
  succeeds: { number: '4242424242424242', does: 'Succeeds', status: 'succeeded' },
  declined: { number: '4000000000000002', does: 'Declined', status: 'failed' },
  threeDSecure: {
    number: '4000003800000446',
    does: 'Asks for 3-D Secure',
    status: 'requires_customer_action',
  },
  lost: { number: '4000000000009987', does: 'Lost card', status: 'failed' },
  stolen: { number: '4000000000009979', does: 'Stolen card', status: 'failed' },
  bankFault: { number: '4000000000009995', does: 'Fault at the bank', status: 'failed' },
} satisfies Record<string, TestCard>;

const OTHER_NUMBERS: TestCard[] = [
  { ...TEST_CARDS.succeeds, number: '4111111111111111' },
  { ...TEST_CARDS.succeeds, number: '5555555555554444' },
  { ...TEST_CARDS.succeeds, number: '38000000000006' },
  { ...TEST_CARDS.succeeds, number: '378282246310005' },
  { ...TEST_CARDS.succeeds, number: '6011111111111117' },
  { ...TEST_CARDS.declined, number: '5105105105105100' },
];

export function findTestCard(number: string): TestCard | undefined {
  return [...Object.values(TEST_CARDS), ...OTHER_NUMBERS].find((card) => card.number === number);
}
