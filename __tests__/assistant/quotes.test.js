// States that depend on the ranking, so they are rendered from given citations.
import Ionicons from '@expo/vector-icons/Ionicons';
import { NavigationContainer, createNavigationContainerRef } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { ExchangeView } from '../../components/answer/ExchangeView';
import { formatExchange } from '../../utils/exchanges';

const Stack = createStackNavigator();
const navigation = createNavigationContainerRef();

const createBlock = (fields) => ({
  kind: 'paragraph',
  marker: '',
  depth: 0,
  page: 3,
  index: 0,
  text: 'Fuel must suffice.',
  isCollapsed: false,
  ...fields,
});

const createCitation = (fields) => ({
  id: 'citation-1',
  documentId: 'document-1',
  documentCode: 'Part-NCO',
  revisionId: 'revision-1',
  revisionLabel: 'Mar 2026',
  bookTitle: 'Easy Access Rules for Air Operations',
  sectionRef: 'NCO.OP.125',
  sectionTitle: 'Fuel supply',
  sectionKind: 'rule',
  paragraph: '(a)',
  page: 3,
  bookPage: 1800,
  blocks: [createBlock()],
  ...fields,
});

const createExchange = (fields) => ({
  question: 'How much fuel?',
  status: 'done',
  citations: [createCitation()],
  ...fields,
});

function renderExchange(fields) {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Answer">
            {() => <ExchangeView exchange={createExchange(fields)} />}
          </Stack.Screen>
          <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
          <Stack.Screen name="Reader">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
}

const renderBlocks = (blocks) => renderExchange({ citations: [createCitation({ blocks })] });

beforeAll(() => Ionicons.loadFont());

it('shows a streamed clause as plain text until its citation arrives', () => {
  renderExchange({ status: 'streaming', citations: [], streamedText: '(a) Fuel must suffice.' });

  expect(screen.getByText('(a) Fuel must suffice.')).toBeOnTheScreen();
});

it('highlights the answer span by code points', () => {
  renderBlocks([createBlock({ text: '𝑡 is 30 minutes.', highlights: [{ start: 5, end: 15 }] })]);

  expect(screen.getByTestId('highlight')).toHaveTextContent('30 minutes');
});

it('labels a weak match', () => {
  renderExchange({ isWeakMatch: true });

  expect(screen.getByText('Closest rule found')).toBeOnTheScreen();
});

it('keeps the weak-match label in copied text', () => {
  expect(formatExchange(createExchange({ isWeakMatch: true }))).toContain('Closest rule found');
});

it('says whom a rule binds, and introduces the parallel rule', () => {
  renderExchange({
    citations: [
      createCitation({ scope: 'Private flights' }),
      createCitation({ id: 'citation-2', scope: 'Airlines', isParallel: true }),
    ],
  });

  expect(screen.getByText(/Private flights/)).toBeOnTheScreen();
  expect(screen.getByText('If this is your case instead')).toBeOnTheScreen();
  expect(screen.getByText(/Airlines/)).toBeOnTheScreen();
});

it('dates text that does not apply yet', () => {
  renderBlocks([createBlock({ applicableFrom: '2099-03-27' })]);

  expect(screen.getByText('Applies from 27 March 2099')).toBeOnTheScreen();
});

it('dates text of an old answer that has expired since', () => {
  renderBlocks([createBlock({ applicableUntil: '2020-03-26' })]);

  expect(screen.getByText('Applied until 26 March 2020')).toBeOnTheScreen();
});

it('marks text that the quote leaves out', () => {
  renderBlocks([createBlock(), createBlock({ index: 4 })]);

  expect(screen.getByLabelText('Text left out')).toBeOnTheScreen();
});

it('expands a collapsed list on tap', () => {
  renderBlocks([createBlock(), createBlock({ index: 1, text: 'Taxi fuel', isCollapsed: true })]);
  expect(screen.queryByText('Taxi fuel')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show 1 more paragraph' }));

  expect(screen.getByText('Taxi fuel')).toBeOnTheScreen();
});

it('starts with the answer, and offers the paragraphs above it at the end', () => {
  renderBlocks([
    createBlock({ text: 'Oil must suffice.', isCollapsed: true }),
    createBlock({ index: 1 }),
    createBlock({ index: 2, text: 'Taxi fuel', isCollapsed: true }),
  ]);

  const texts = screen.getAllByText(/Fuel must suffice|more paragraph/);

  expect(texts).toHaveLength(2);
  expect(texts[1]).toHaveTextContent('Show 2 more paragraphs');
});

it('names the date of collapsed future text', () => {
  renderBlocks([
    createBlock(),
    createBlock({ index: 1, applicableFrom: '2099-03-27', isCollapsed: true }),
  ]);

  expect(
    screen.getByRole('button', { name: 'Show the text that applies from 27 March 2099' }),
  ).toBeOnTheScreen();
});

it('opens a linked rule of another document', () => {
  const link = { start: 4, end: 12, documentId: 'document-2', sectionRef: 'ML.A.803' };
  renderBlocks([createBlock({ text: 'See ML.A.803.', links: [link] })]);

  fireEvent.press(screen.getByRole('link', { name: 'ML.A.803' }));

  expect(navigation.getCurrentRoute().params).toEqual({
    documentId: 'document-2',
    sectionRef: 'ML.A.803',
  });
});

it('opens the current revision of a superseded quote', () => {
  renderExchange({ citations: [createCitation({ supersededBy: 'Jan 2027' })] });

  fireEvent.press(screen.getByRole('button', { name: 'Open the current text' }));

  expect(navigation.getCurrentRoute().params).toEqual({
    documentId: 'document-1',
    sectionRef: 'NCO.OP.125',
  });
});

it('names a Part that is not loaded', () => {
  renderExchange({ status: 'no_source', citations: [], missingPart: 'Part-MED' });

  expect(screen.getByText(/Part-MED, which is not in this library/)).toBeOnTheScreen();
});

it('passes an unanswered question to Search', () => {
  renderExchange({ status: 'no_source', citations: [] });

  fireEvent.press(screen.getByRole('button', { name: 'Search the library' }));

  expect(navigation.getCurrentRoute().params).toEqual({
    screen: 'Search',
    params: { query: 'How much fuel?' },
  });
});
