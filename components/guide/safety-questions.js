import { INJURY_CHOICES, INJURY_QUESTION } from '../../lib/domain/safety';
import { SafetyPrompt } from './safety-prompt';

export function InjuryPrompt({ onAnswer, ...promptProps }) {
    return (
        <SafetyPrompt
            icon="health"
            tone="danger"
            title={INJURY_QUESTION}
            message="Check yourself, your passengers and everyone else. Take your time."
            {...promptProps}
            buttons={[...INJURY_CHOICES].map(([answer, label]) => ({
                label,
                onPress: () => onAnswer(answer),
            }))}
        />
    );
}

export function SafePlacePrompt({ onAnswer, ...promptProps }) {
    return (
        <SafetyPrompt
            icon="safety"
            tone="accent"
            title="Are you in a safe place?"
            message="Somewhere away from moving traffic."
            {...promptProps}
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

export function ReminderPrompt({ onContinue, ...promptProps }) {
    return (
        <SafetyPrompt
            icon="walk"
            tone="accent"
            title="Move to safety first"
            message="Get away from moving traffic. Photos can wait, and there is no time limit."
            {...promptProps}
            buttons={[
                { label: 'Continue', variant: 'primary', onPress: onContinue },
            ]}
        />
    );
}
