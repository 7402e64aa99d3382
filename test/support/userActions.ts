import { act, fireEvent, screen } from '@testing-library/react-native';
import { TAB_ROLE } from '@/src/components/navigation/TabBar';
import { flushPendingWork } from './appLifecycle';

export async function pressElement(element) {
  fireEvent.press(element);
  await flushPendingWork();
}

export const pressButton = (name) => pressElement(screen.getByRole('button', { name }));
export const selectOption = (name) => pressElement(screen.getByRole('radio', { name }));
export const toggleSwitch = (name) => pressElement(screen.getByRole('switch', { name }));
export const getTab = (name) => screen.getByRole(TAB_ROLE, { name });
export const openTab = (name) => pressElement(getTab(name));

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPendingWork();
}

export async function pullToRefresh(feedName) {
  act(() => screen.getByTestId(`${feedName}-list`).props.refreshControl.props.onRefresh());
  await flushPendingWork();
}

export function getListedEventNames() {
  return screen.queryAllByTestId('event-name').map((element) => element.props.children);
}
