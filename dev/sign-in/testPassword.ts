/** The password that the development server gives to every test rider. */
export const TEST_PASSWORD = 'dustbook-test';
