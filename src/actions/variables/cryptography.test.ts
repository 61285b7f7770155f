/** @jest-environment-options {"customExportConditions": ["react-native"]} */
import { createCoreHost } from '../../../dev/stand-ins/core/core-host';
import { decryptMessage } from './cryptography';

test('a text that was encrypted with the scrypt of @noble/hashes opens', async () => {
  const message = 'tw1.U8FjrFs3Zk1QalX5XqAfJDUFzU_kTEj6twEOCJSJmyDi-mzffq69eP5Vpo5UwG4i15NOBAqMfds';
  expect(await decryptMessage(message, 'correct horse', createCoreHost().keyDerivation)).toBe(
    'Привет',
  );
});
