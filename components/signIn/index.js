export { CodeStep } from './CodeStep';
export { EmailStep } from './EmailStep';
export { NoticeStep } from './NoticeStep';
export { SignInHeader } from './SignInHeader';
