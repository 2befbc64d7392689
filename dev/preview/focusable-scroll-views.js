const DEBOUNCE_MS = 150;

function isScrollable(element) {
    return (
        element.scrollHeight > element.clientHeight &&
        getComputedStyle(element).overflowY === 'auto'
    );
}

/**
 * A ref callback that gives each scroll view in `phone` a tab stop, so that a
 * keyboard can scroll it. A phone's screen reader scrolls without one.
 */
export function makeScrollViewsFocusable(phone) {
    let timer;

    function addTabStops() {
        for (const element of phone.querySelectorAll('div')) {
            if (isScrollable(element)) {
                element.tabIndex = 0;
            }
        }
    }

    const observer = new MutationObserver(() => {
        clearTimeout(timer);
        timer = setTimeout(addTabStops, DEBOUNCE_MS);
    });

    observer.observe(phone, { childList: true, subtree: true });

    return () => observer.disconnect();
}
