/**
 * Scales the visible text as a phone does at 200%. A browser has no such
 * setting, so this reads each element's maxFontSizeMultiplier from React.
 */
export function enlargeText(app) {
    return app.phone.evaluate((phone) => {
        function getMaxScale(element) {
            const fiberKey = Object.keys(element).find((key) =>
                key.startsWith('__reactFiber'),
            );
            let fiber = element[fiberKey];

            while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
                fiber = fiber.return;
            }

            const { allowFontScaling = true, maxFontSizeMultiplier = 1 } =
                fiber?.memoizedProps ?? {};

            return allowFontScaling ? maxFontSizeMultiplier : 1;
        }

        for (const element of phone.querySelectorAll('[dir="auto"]')) {
            Object.assign(element.style, { fontSize: '', lineHeight: '' });

            const { fontSize, lineHeight } = getComputedStyle(element);
            const scale = Math.min(2, getMaxScale(element));

            element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
            element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        }
    });
}
