export { createConversation, createEmail, findDocument } from '../../dev/testAccounts';
export * from './app';
export * from './server';
