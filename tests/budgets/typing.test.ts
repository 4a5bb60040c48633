import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FieldFrame } from '@/components/ui';
import { listRoutes } from '@/e2e/support/routes';
import { pressMenuAction } from '@/tests/support/interactions';

import { launchAppFor, navigateTo } from './routes';

const FORM_ROUTE_PATTERN =
  /\/(new|edit|renew|invite|reset-password|sign-in|sign-up|register-company)$/;

// The import form has no text input.
const FORM_ROUTES = listRoutes().filter(
  (route) => FORM_ROUTE_PATTERN.test(route) && route !== '/imports/new',
);

async function openForm(route: string) {
  await launchAppFor(route);
  await navigateTo(route);
  await waitFor(() => expect(screen.queryAllByTestId('skeleton').length).toBe(0));
}

function listInputs() {
  return screen.root.findAll((element) => element.type === 'TextInput');
}

/**
 * Types in `input`, and names the other fields and the headings that rendered with it. An element
 * keeps its `props` object until its parent renders again.
 */
function typeAndListRenders(input): string[] {
  // The first character also makes the form dirty, which its frame subscribes to.
  fireEvent.changeText(input, '1');
  const otherFields = screen
    .UNSAFE_getAllByType(FieldFrame)
    .filter((field) => field.findAll((element) => element === input).length === 0);
  const elements = [...otherFields, ...screen.UNSAFE_getAllByProps({ role: 'heading' })];
  const previousProps = elements.map((element) => element.props);

  fireEvent.changeText(input, '12');

  return elements
    .filter((element, index) => element.props !== previousProps[index])
    .map(({ props }) => `${input.props['aria-label']} rendered ${props.label ?? props.children}`);
}

function typeInEveryInput(): string[] {
  const inputs = listInputs();
  expect(inputs.length).toBeGreaterThan(0);
  return inputs.flatMap(typeAndListRenders);
}

it.each(FORM_ROUTES)('typing in %s renders no other field', async (route) => {
  await openForm(route);

  expect(typeInEveryInput()).toEqual([]);
});

it('typing in a sheet renders no other field', async () => {
  await openForm('/buildings/[id]');
  await pressMenuAction('Add floors and units');

  expect(typeInEveryInput()).toEqual([]);
});
