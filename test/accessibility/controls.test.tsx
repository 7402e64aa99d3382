import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { launchApp } from '@/test/support/appLifecycle';
import {
  createEvent,
  createHistory,
  createInfoArticle,
  createNewsItem,
} from '@/test/support/fixtures';
import { openTab, pressButton } from '@/test/support/userActions';

/** Returns the visible host views that respond to a press, and the text inputs. */
function getControls() {
  return screen.UNSAFE_root.findAll(
    (node) =>
      typeof node.type === 'string' &&
      (node.type === 'TextInput' || (node.props.onClick && node.props.accessible)) &&
      !isHiddenFromAccessibility(node),
  );
}

function findProblems({ type, props }) {
  const label = props.accessibilityLabel ?? props['aria-label'];
  const { checked, selected } = props.accessibilityState ?? {};
  const checks = {
    label: Boolean(label),
    role: type === 'TextInput' || Boolean(props.role),
    'checked state': !['radio', 'switch'].includes(props.role) || checked !== undefined,
    'selected state': props.role !== 'tab' || selected !== undefined,
    '48 dp height': StyleSheet.flatten(props.style).minHeight >= 48,
  };
  return Object.keys(checks)
    .filter((name) => !checks[name])
    .map((name) => `"${label}" has no ${name}`);
}

it.each([
  ['the marker card', 'Map', [/^City Hall/]],
  ['the filter sheet', 'List', ['Filters']],
  ['Event details and the reminder sheet', 'List', [/^City Hall/, 'Reminder']],
  ['News', 'News', []],
  ['Info', 'Info', []],
  ['an article', 'Info', ['What to bring']],
  ['the questionnaire', 'Info', [/^Can I donate/]],
  ['Settings', 'Settings', []],
  ['the donation form', 'Settings', ['1 June 2026, Old Library']],
  ['Donation saved', 'Settings', ['Add donation', 'Save donation']],
  ['Your impact', 'Settings', [/^Your impact/]],
  ['Backup', 'Settings', ['Backup and restore']],
  ['About', 'Settings', ['About and privacy']],
])(
  'gives every control of %s a role, label, state and 48 dp target',
  async (_screenName, tab, buttonNames) => {
    await launchApp({
      events: [createEvent({ bookingUrl: 'https://example.org/book' })],
      news: [createNewsItem()],
      info: [createInfoArticle()],
      history: createHistory(['2026-06-01'], { enteredDate: '2026-02-01' }),
    });
    await openTab(tab);
    for (const name of buttonNames) {
      await pressButton(name);
    }

    expect(getControls().length).toBeGreaterThan(1);
    expect(getControls().flatMap(findProblems)).toEqual([]);
  },
);
