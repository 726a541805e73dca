export { ConversationRow } from './ConversationRow';
export { DeleteConversationDialog } from './DeleteConversationDialog';
export { ExampleQuestions } from './ExampleQuestions';
export { QuestionBox } from './QuestionBox';
export { QuestionLimitBanner } from './QuestionLimitBanner';
export { ScopeChips } from './ScopeChips';
