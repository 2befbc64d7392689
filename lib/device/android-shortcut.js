import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { setItems } from 'expo-quick-actions';
import { AppState } from 'react-native';
import shortcutAction from './shortcut-action.json';

// A file can be read synchronously, so a launch never waits in AsyncStorage's
// queue. It holds one token per line.
function getConsumedTokensFile() {
    return new File(Paths.document, 'consumed-shortcut-tokens.txt');
}

function isTokenConsumed(token) {
    try {
        return getConsumedTokensFile().textSync().includes(`${token}\n`);
    } catch {
        // The file is missing or unreadable. A duplicate record is better than
        // an ignored tap.
        return false;
    }
}

/**
 * Registers the shortcut, which Android cannot declare through the library's
 * config plugin, and detects replays: Android delivers an old launch intent
 * again when it restores the process or reopens the task from Recents.
 *
 * Each registration carries a new token. A used token counts as consumed only
 * once it has been replaced; before that, it may come from another real tap.
 */
export function registerAndroidShortcut() {
    const usedTokens = new Set();

    async function rotateToken() {
        // setItems needs an activity, and in the background it can resolve
        // without effect because Android rate-limits it.
        if (AppState.currentState !== 'active') {
            return;
        }

        const replacedTokens = [...usedTokens];

        try {
            await setItems([
                { ...shortcutAction, params: { token: randomUUID() } },
            ]);

            for (const token of replacedTokens) {
                await getConsumedTokensFile().write(`${token}\n`, {
                    append: true,
                });
                usedTokens.delete(token);
            }
        } catch {
            // The previous token stays valid, and the next activation retries.
        }
    }

    AppState.addEventListener('change', rotateToken);
    rotateToken();

    return {
        isReplay(action) {
            return isTokenConsumed(action.params?.token);
        },

        markUsed(action) {
            if (action.params?.token) {
                usedTokens.add(action.params.token);
                rotateToken();
            }
        },
    };
}
