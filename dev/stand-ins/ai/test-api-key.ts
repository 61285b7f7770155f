/** The one key that the loopback stand-in accepts. */
export const TEST_API_KEY = 'stand-in-test-key';
