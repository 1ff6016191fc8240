import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { TemplateThumbnail } from '../../../src/components/designs/TemplateThumbnail';
import { ScaledScreen } from '../../../src/components/device/ScaledScreen';
import { Header } from '../../../src/components/Header';
import { IconBox } from '../../../src/components/IconBox';
import { DeviceIdField } from '../../../src/screens/add-device/DeviceIdField';
import { SwipeAction } from '../../../src/screens/device-list/SwipeAction';
import { ApplyUnavailableNote } from '../../../src/screens/editor/ApplyUnavailableNote';
import { EditorHeader } from '../../../src/screens/editor/EditorHeader';
import { ImagePanel } from '../../../src/screens/editor/panels/ImagePanel';
import { ToolButton } from '../../../src/screens/editor/ToolButton';
import { ConnectionDiagram } from '../../../src/screens/help/ConnectionDiagram';
import { HomeHeader } from '../../../src/screens/home/HomeHeader';
import { Countdown } from '../../../src/screens/timer/dial/Countdown';

/**
 * The control roles that React Native maps on both platforms, each with the state that it needs.
 * `slider` is absent because iOS has no trait for it. `tab` relies on its iOS `tabbar` parent.
 */
const REQUIRED_STATES: Record<string, 'checked' | 'selected' | 'value' | null> = {
  button: null,
  adjustable: 'value',
  radio: 'checked',
  switch: 'checked',
  tab: 'selected',
};

/** Text of a fixed size: the display's screen content, and the countdown, which is already larger. */
const UNSCALED_TEXT_OWNERS: ComponentType<never>[] = [ScaledScreen, TemplateThumbnail, Countdown];

/** Text that scales less than 200%. */
const CAPPED_TEXT_OWNERS: ComponentType<never>[] = [
  // Pinned, where taller text would leave no room for the content.
  Header,
  HomeHeader,
  EditorHeader,
  ToolButton,
  ImagePanel,
  ApplyUnavailableNote,
  // In a box that cannot get wider.
  DeviceIdField,
  SwipeAction,
  IconBox,
  ConnectionDiagram,
];

function isHostOfType(node: ReactTestInstance, typeName: string): boolean {
  return node.type === typeName;
}

function getAncestors(node: ReactTestInstance): ReactTestInstance[] {
  return node.parent ? [node.parent, ...getAncestors(node.parent)] : [];
}

function isOwnedBy(node: ReactTestInstance, owners: ComponentType<never>[]): boolean {
  // For a memoised component, the test renderer reports the function that `memo` wraps.
  const ownerTypes = owners.map(owner => ('type' in owner ? owner.type : owner));
  return getAncestors(node).some(ancestor => ownerTypes.includes(ancestor.type));
}

function getLabel({ props }: ReactTestInstance): string {
  return props['aria-label'] ?? props.accessibilityLabel ?? '';
}

function getRole({ props }: ReactTestInstance): string {
  return props.role ?? props.accessibilityRole ?? 'none';
}

function hasState({ props }: ReactTestInstance, state: string): boolean {
  return state === 'value'
    ? Boolean(props['aria-valuetext'] ?? props.accessibilityValue?.text)
    : typeof (props[`aria-${state}`] ?? props.accessibilityState?.[state]) === 'boolean';
}

/** Pressable gives its view an `onClick`, which is what a screen reader's double tap calls. */
function isControl(node: ReactTestInstance): boolean {
  const { onClick, onPress, onAccessibilityAction } = node.props;
  return isHostOfType(node, 'TextInput') || Boolean(onClick ?? onPress ?? onAccessibilityAction);
}

function findControlViolations(node: ReactTestInstance): string[] {
  const role = getRole(node);
  const requiredState = REQUIRED_STATES[role];
  const isNested = getAncestors(node).some(
    ancestor => typeof ancestor.type === 'string' && ancestor.props.accessible === true,
  );
  const violations = [
    getLabel(node).trim() === '' && 'has no label',
    !isHostOfType(node, 'TextInput') && !(role in REQUIRED_STATES) && 'has no control role',
    requiredState && !hasState(node, requiredState) && `has no ${requiredState} state`,
    isNested && 'is inside an accessible view, where VoiceOver cannot reach it',
  ];
  return violations.filter(Boolean).map(violation => `${role} "${getLabel(node)}" ${violation}`);
}

function findTextViolations(node: ReactTestInstance): string[] {
  const { allowFontScaling = true, maxFontSizeMultiplier = Infinity, style } = node.props;
  const isCapped = maxFontSizeMultiplier < 2;
  const hasFixedHeight = StyleSheet.flatten(style)?.height !== undefined;
  if (isOwnedBy(node, UNSCALED_TEXT_OWNERS)) {
    return [];
  }
  const violations = [
    !allowFontScaling && 'does not scale',
    isCapped && !isOwnedBy(node, CAPPED_TEXT_OWNERS) && `scales only to ${maxFontSizeMultiplier}`,
    isHostOfType(node, 'Text') && hasFixedHeight && 'has a fixed height',
  ];
  const text = getLabel(node) || String(node.props.children);
  return violations.filter(Boolean).map(violation => `text "${text}" ${violation}`);
}

/** Describes each control and text on screen that a screen reader or 200% text would fail on. */
export function findViolations(): string[] {
  const hostNodes = screen.UNSAFE_root.findAll(node => typeof node.type === 'string');
  const controls = hostNodes.filter(node => isControl(node) && !isHiddenFromAccessibility(node));
  const texts = hostNodes.filter(
    node => isHostOfType(node, 'Text') || isHostOfType(node, 'TextInput'),
  );
  return [...controls.flatMap(findControlViolations), ...texts.flatMap(findTextViolations)];
}
