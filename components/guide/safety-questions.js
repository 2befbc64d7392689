import { INJURY_LABELS } from '../../lib/domain/labels';
import { SafetyPrompt } from './safety-prompt';

export function InjuryPrompt({ isLocked, onAnswer }) {
    return (
        <SafetyPrompt
            icon="health"
            tone="danger"
            title="Is anyone hurt?"
            message="Check yourself, your passengers and everyone else. Take your time."
            isLocked={isLocked}
            buttons={[...INJURY_LABELS].map(([answer, label]) => ({
                label,
                onPress: () => onAnswer(answer),
            }))}
        />
    );
}

export function SafePlacePrompt({ isLocked, onAnswer }) {
    return (
        <SafetyPrompt
            icon="safety"
            tone="accent"
            title="Are you in a safe place?"
            message="Somewhere away from moving traffic."
            isLocked={isLocked}
            buttons={[
                {
                    label: "Yes, I'm safe",
                    variant: 'primary',
                    onPress: () => onAnswer(true),
                },
                {
                    label: 'Move to safety first',
                    onPress: () => onAnswer(false),
                },
            ]}
        />
    );
}

export function ReminderPrompt({ isLocked, onContinue }) {
    return (
        <SafetyPrompt
            icon="walk"
            tone="accent"
            title="Move to safety first"
            message="Get away from moving traffic. Photos can wait, and there is no time limit."
            isLocked={isLocked}
            buttons={[
                { label: 'Continue', variant: 'primary', onPress: onContinue },
            ]}
        />
    );
}
