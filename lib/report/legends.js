import { DAMAGE_LABELS } from '../domain/damage';
import { formatVehicleName } from '../domain/involved-vehicles';
import { SYMBOL_CHOICES } from '../domain/sketch';
import { applyTextDirection } from '../domain/text-direction';
import { createPath, PALETTE } from '../drawing/shapes';
import { createItemDrawing } from '../drawing/sketch-drawing';
import { renderDrawing } from './drawing-markup';
import { html } from './html';

const SELF_EXPLANATORY_TYPES = ['arrow', 'label'];

const HATCHING_SAMPLE = {
    viewBox: { x: 0, y: 0, width: 30, height: 30 },
    shapes: [
        createPath('M0 0H30V30H0Z', { fill: PALETTE.amber }),
        createPath('M0 10L10 0M0 20L20 0M0 30L30 0M10 30L30 10M20 30L30 20', {
            stroke: PALETTE.hatch,
            strokeWidth: 1.5,
        }),
    ],
    texts: [],
};

function renderSymbol(type) {
    return renderDrawing(createItemDrawing({ type, x: 0, y: 0, rotation: 0 }));
}

function renderEntry(symbol, text) {
    return html`<div class="legend-entry">${symbol}${text}</div>`;
}

function renderVehicleEntry(vehicle) {
    return renderEntry(
        html`<strong class="roof-text">${vehicle.shortTitle}</strong>`,
        applyTextDirection(formatVehicleName(vehicle)),
    );
}

function renderLegend(caption, entries) {
    return html`<div class="legend">
        <p class="legend-entry muted">${caption}</p>
        ${entries}
    </div>`;
}

/** Explains only the vehicles and the symbols that are in the sketch. */
export function renderSketchLegend({ items }, vehicles) {
    const drawnVehicles = vehicles.filter(({ id }) =>
        items.some(({ vehicleId }) => vehicleId === id),
    );
    const drawnSymbols = [...SYMBOL_CHOICES].filter(
        ([type]) =>
            !SELF_EXPLANATORY_TYPES.includes(type) &&
            items.some((item) => item.type === type),
    );

    return renderLegend('Sketch, not to scale. The top may not be north.', [
        drawnVehicles.map(renderVehicleEntry),
        drawnSymbols.map(([type, label]) =>
            renderEntry(renderSymbol(type), label),
        ),
    ]);
}

export function renderDamageLegend() {
    return renderLegend('Seen from above, with the front at the top.', [
        renderEntry(renderDrawing(HATCHING_SAMPLE), DAMAGE_LABELS.zones),
        // On its own, "Hit first" could be read as a statement about fault.
        renderEntry(renderSymbol('impact'), 'First point of contact'),
    ]);
}
