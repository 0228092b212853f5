export interface TestLogin {
  email: string;
  name: string;
  about: string;
}

export const TEST_LOGINS: TestLogin[] = [
  { email: 'guest30@bluehour.test', name: 'Guest Thirty', about: 'Holds 30.00' },
  { email: 'guest10@bluehour.test', name: 'Guest Ten', about: 'Holds 10.00' },
  { email: 'regular@bluehour.test', name: 'The Regular', about: 'Has history' },
  { email: 'staff@bluehour.test', name: 'Bar Staff', about: 'Works at the demo venue' },
];
