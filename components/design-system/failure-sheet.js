import { Button } from './button';
import { Sheet } from './sheet';

/** Says why something cannot be done. `children` precede the Close button. */
export function FailureSheet({ title, message, onClose, children }) {
    return (
        <Sheet
            icon="warning"
            tone="danger"
            title={title}
            message={message}
            onClose={onClose}
        >
            {children}
            <Button label="Close" variant="secondary" onPress={onClose} />
        </Sheet>
    );
}
