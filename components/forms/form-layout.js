import {
    createContext,
    use,
    useEffect,
    useEffectEvent,
    useRef,
    useState,
} from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import {
    KeyboardAwareScrollView,
    KeyboardStickyView,
    useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../design-system/button';
import { ActionBar, useIsShortScreen } from '../design-system/screen';
import { LimitedFontScale } from '../design-system/text';
import { GUTTER, SPACING } from '../design-system/theme';
import { useAsyncAction } from '../design-system/use-async-action';
import { SaveErrorNotice } from './save-error-notice';
import { IN_MEMORY_DRAFT_MESSAGE, KeepDraftButton } from './unsaved-changes';

// Space below the focused input for its padding and its error message.
const FIELD_CLEARANCE = 44;

const FormLayoutContext = createContext(null);

export function useFormLayout() {
    return use(FormLayoutContext);
}

function KeyboardOnly({ children }) {
    const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

    return isKeyboardVisible && children;
}

/**
 * Keeps `reference`, the focused field and Save above the keyboard. A short
 * screen fits only two of them, so there Save follows the last field.
 * `notice` is shown above Save, unless a save has failed.
 */
export function FormLayout({
    reference,
    notice,
    onSubmit,
    onInvalid,
    onKeepDraft,
    children,
}) {
    const { getFieldState, getValues, handleSubmit } = useFormContext();
    const { submitCount } = useFormState();
    const insets = useSafeAreaInsets();
    const isShortScreen = useIsShortScreen();
    const scrollViewRef = useRef(null);
    const fieldOffsetsRef = useRef({});
    const [actionBarHeight, setActionBarHeight] = useState(0);

    // The keyboard covers the home indicator, so that padding is not needed.
    const coveredHeight = Math.max(insets.bottom - SPACING.sm, 0);
    const isActionBarSticky = !(reference && isShortScreen);
    const stickyHeight = isActionBarSticky
        ? actionBarHeight - coveredHeight
        : 0;

    function setFieldOffset(fieldName, y) {
        fieldOffsetsRef.current[fieldName] = y;
    }

    /** Scrolls to the topmost of the fields. */
    function scrollToField(...fieldNames) {
        const offsets = fieldNames.map((name) => fieldOffsetsRef.current[name]);

        scrollViewRef.current.scrollTo({
            y: Math.min(...offsets) - GUTTER,
            animated: false,
        });
    }

    // Text typed during a save would be missing from `values`.
    function submitValues(values) {
        Keyboard.dismiss();

        return onSubmit(values);
    }

    function handleInvalid(errors) {
        onInvalid?.(errors, getValues());
    }

    const scrollToErrors = useEffectEvent(() => {
        const invalidFieldNames = Object.keys(fieldOffsetsRef.current).filter(
            (name) => getFieldState(name).invalid,
        );

        if (invalidFieldNames.length > 0) {
            scrollToField(...invalidFieldNames);
        }
    });

    // After the render, because an error message extends the scroll range.
    useEffect(() => {
        scrollToErrors();
    }, [submitCount]);

    const submission = useAsyncAction(() =>
        handleSubmit(submitValues, handleInvalid)(),
    );
    const saveButton = (
        <Button
            label="Save"
            isLocked={submission.isRunning}
            onPress={submission.runAction}
        />
    );

    return (
        <FormLayoutContext value={{ scrollToField, setFieldOffset }}>
            {reference}
            <KeyboardAwareScrollView
                ref={scrollViewRef}
                bottomOffset={stickyHeight + FIELD_CLEARANCE}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[
                    styles.content,
                    submission.isRunning && styles.locked,
                ]}
            >
                {children}
                {!isActionBarSticky && (
                    <KeyboardOnly>{saveButton}</KeyboardOnly>
                )}
            </KeyboardAwareScrollView>
            <KeyboardStickyView
                enabled={isActionBarSticky}
                offset={{ opened: coveredHeight }}
            >
                <ActionBar
                    onLayout={(event) =>
                        setActionBarHeight(event.nativeEvent.layout.height)
                    }
                >
                    <LimitedFontScale>
                        {submission.error ? (
                            <SaveErrorNotice
                                error={submission.error}
                                message={IN_MEMORY_DRAFT_MESSAGE}
                            />
                        ) : (
                            notice
                        )}
                    </LimitedFontScale>
                    {saveButton}
                    {submission.error && (
                        <LimitedFontScale>
                            <KeepDraftButton onPress={onKeepDraft} />
                        </LimitedFontScale>
                    )}
                </ActionBar>
            </KeyboardStickyView>
        </FormLayoutContext>
    );
}

const styles = StyleSheet.create({
    content: { gap: SPACING.lg, padding: GUTTER },
    locked: { pointerEvents: 'none' },
});
