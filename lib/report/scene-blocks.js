import { CONDITIONS_TITLE, getConditionFacts } from '../domain/circumstances';
import { findFact, omitEmptyFacts } from '../domain/facts';
import { getMovementFacts } from '../domain/movement';
import { VEHICLE_TITLE } from '../domain/vehicle';
import { createSketchDrawing } from '../drawing/sketch-drawing';
import {
    keepTogether,
    renderBlock,
    renderColumns,
    renderList,
    renderTable,
} from './blocks';
import { renderDrawing } from './drawing-markup';
import { html } from './html';
import { renderSketchLegend } from './legends';
import { renderValue } from './template-parts';

// The movements of more vehicles would be much taller than the sketch.
const MAX_MOVEMENT_COUNT_BESIDE_SKETCH = 4;

const TITLE_WIDTH = 36;

function renderConditions(circumstances) {
    const facts = omitEmptyFacts(getConditionFacts(circumstances));

    return (
        facts.length > 0 &&
        renderTable({
            widths: [TITLE_WIDTH, 100 - TITLE_WIDTH],
            headerCells: [html`<p class="no-wrap">${CONDITIONS_TITLE}</p>`],
            rows: facts.map(({ label, value }) => [label, renderValue(value)]),
        })
    );
}

/** Returns `{ title, facts }` for each vehicle whose movement is recorded. */
function listMovements(vehicles) {
    return vehicles
        .map(({ title, movement }) => ({
            title,
            // The list of injuries prints driverInjuries.
            facts: getMovementFacts(movement).filter(
                ({ name }) => name !== 'driverInjuries',
            ),
        }))
        .filter(({ facts }) => omitEmptyFacts(facts).length > 0);
}

function renderMovements(movements) {
    if (movements.length === 0) {
        return false;
    }

    const columns = movements[0].facts.filter(({ name }) =>
        movements.some(({ facts }) => findFact(facts, name).value !== ''),
    );

    return renderList({
        widths: [
            TITLE_WIDTH,
            ...columns.map(() => (100 - TITLE_WIDTH) / columns.length),
        ],
        headerCells: [VEHICLE_TITLE, ...columns.map(({ label }) => label)],
        items: movements.map(({ title, facts }) => ({
            cells: [
                title,
                ...columns.map(({ name }) =>
                    renderValue(findFact(facts, name).value),
                ),
            ],
        })),
    });
}

/** The sketch beside `tables`, or the tables side by side. */
function renderOverview(sketch, vehicles, tables) {
    if (sketch === null) {
        return (
            tables.length > 0 &&
            renderBlock(keepTogether(renderColumns(...tables)))
        );
    }

    const figure = html`<div class="sketch">
        ${renderDrawing(createSketchDrawing(sketch, vehicles))}
    </div>`;

    return renderBlock(
        keepTogether([
            renderColumns(figure, tables),
            renderSketchLegend(sketch, vehicles),
        ]),
    );
}

/** The sketch, the conditions and each vehicle's movement. */
export function renderSceneBlocks({ circumstances, sketch }, vehicles) {
    const movements = listMovements(vehicles);
    const movementList = renderMovements(movements);
    const isListBeside = movements.length <= MAX_MOVEMENT_COUNT_BESIDE_SKETCH;
    const tables = [
        renderConditions(circumstances),
        isListBeside && movementList,
    ];

    return [
        renderOverview(sketch, vehicles, tables.filter(Boolean)),
        !isListBeside && movementList,
    ];
}
