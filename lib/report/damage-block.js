import { DAMAGE_TITLE, getDamageFacts } from '../domain/damage';
import { hasAnyValue, omitEmptyFacts } from '../domain/facts';
import { formatVehicleName } from '../domain/involved-vehicles';
import { createDamageDrawing } from '../drawing/damage-drawing';
import {
    keepTogether,
    renderBlock,
    renderColumns,
    renderHeading,
} from './blocks';
import { renderDrawing } from './drawing-markup';
import { html } from './html';
import { renderDamageLegend } from './legends';
import { splitIntoGroups } from './page-layout';
import { renderValue } from './template-parts';

// A diagram with no marked zone would read as an undamaged car.
function hasDiagram({ damage }) {
    return damage.zones.length > 0;
}

function renderDiagram(vehicle) {
    return hasDiagram(vehicle)
        ? renderDrawing(createDamageDrawing(vehicle.damage))
        : html`<p class="muted no-diagram">No area marked</p>`;
}

function renderDamageFact({ label, value }) {
    return html`<p class="fact-label">${label}</p>
        ${renderValue(value)}`;
}

function renderVehicleDamage(vehicle) {
    const { damage } = vehicle;

    return html`<div class="damage">
        ${renderDiagram(vehicle)}
        <div>
            <strong>${renderValue(formatVehicleName(vehicle))}</strong>
            ${omitEmptyFacts(getDamageFacts(damage)).map(renderDamageFact)}
        </div>
    </div>`;
}

/** Two vehicles in each row. A page break falls between rows. */
export function renderDamageBlock(vehicles) {
    const damagedVehicles = vehicles.filter(({ damage }) =>
        hasAnyValue(damage),
    );
    const heading = html`<div class="heading-with-legend">
        ${renderHeading(DAMAGE_TITLE)}
        ${damagedVehicles.some(hasDiagram) && renderDamageLegend()}
    </div>`;
    const rows = splitIntoGroups(damagedVehicles, 2).map((pair, rowIndex) =>
        keepTogether([
            rowIndex === 0 && heading,
            renderColumns(...pair.map(renderVehicleDamage)),
        ]),
    );

    return rows.length > 0 && renderBlock(rows);
}
