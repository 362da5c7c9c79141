import { getRoutesAfterLink } from './linkRoutes';

const TABS = { key: 'tabs', name: 'Tabs' } as const;
const EDITOR_A = { key: 'editor', name: 'Editor', params: { boardId: 'a' } } as const;
const REVIEW = { key: 'review', name: 'CutoutReview' } as const;
const EXPORT = { key: 'export', name: 'Export', params: { boardId: 'a' } } as const;
const PAYWALL = { key: 'paywall', name: 'Paywall' } as const;

test('a link to the open board keeps its editor and closes Export and the Paywall', () => {
  const routes = getRoutesAfterLink([TABS, EDITOR_A, EXPORT, PAYWALL], {
    kind: 'board',
    boardId: 'a',
  });

  expect(routes).toEqual([TABS, EDITOR_A]);
});

test('a link to another board replaces the editor', () => {
  const routes = getRoutesAfterLink([TABS, EDITOR_A], { kind: 'board', boardId: 'b' });

  expect(routes).toEqual([TABS, { name: 'Editor', params: { boardId: 'b' } }]);
});

test.each(['a', 'b'])(
  'a link to board %s opens the only editor above a cutout review',
  (boardId) => {
    const routes = getRoutesAfterLink([TABS, EDITOR_A, REVIEW], { kind: 'board', boardId });

    expect(routes).toEqual([TABS, REVIEW, { name: 'Editor', params: { boardId } }]);
  },
);

test('the widget link opens Widget setup above an editor', () => {
  const routes = getRoutesAfterLink([TABS, EDITOR_A], { kind: 'widget' });

  expect(routes).toEqual([TABS, EDITOR_A, { name: 'WidgetSetup' }]);
});

test('the widget link leaves an open Widget setup as it is', () => {
  const routes = [TABS, { key: 'setup', name: 'WidgetSetup' } as const];

  expect(getRoutesAfterLink(routes, { kind: 'widget' })).toEqual(routes);
});
