import { OTHER_PARTY_CHOICES } from '../domain/circumstances';
import { OTHER_DRIVER_TITLE } from '../domain/driver';
import { findFact } from '../domain/facts';
import { getPartyFacts } from '../domain/party';
import { getProfileFacts } from '../domain/profile';
import { formatCount, joinNonEmpty } from '../domain/text-format';
import { getAbsenceText } from './absent-party';
import { renderRow, renderTable } from './blocks';
import {
    renderClampedValue,
    renderCoverLine,
    renderCoverParagraph,
} from './cover-values';
import { html } from './html';

const FACT_NAMES = ['name', 'phone', 'plate', 'insurer', 'policyNumber'];

function renderCell({ name, value }) {
    return name === 'name'
        ? html`<strong>${renderCoverLine(value)}</strong>`
        : renderCoverLine(value);
}

/** Returns null unless both the other driver and their vehicle are absent. */
function renderAbsence(record) {
    const driverText = getAbsenceText(record, 'otherDriver');
    const description = record.circumstances.otherVehicleDescription;

    if (!driverText || !getAbsenceText(record, 'otherVehicle')) {
        return null;
    }

    return html`<strong>${driverText}</strong>
        ${description && renderCoverParagraph(description)}`;
}

/** Other driver (left or unknown) */
function getQualifiedTitle({ otherPartyStatus }) {
    if (otherPartyStatus === null || otherPartyStatus === 'gave_details') {
        return OTHER_DRIVER_TITLE;
    }

    const status = OTHER_PARTY_CHOICES.get(otherPartyStatus).toLowerCase();

    return `${OTHER_DRIVER_TITLE} (${status})`;
}

function renderMainParties(record) {
    const absence = renderAbsence(record);
    const myFacts = getProfileFacts(record.myDetails);
    const otherFacts = getPartyFacts({
        driver: record.otherDriver,
        vehicle: record.otherVehicle,
    });
    const factLists = absence ? [myFacts] : [myFacts, otherFacts];

    return renderTable({
        widths: [20, 40, 40],
        headerCells: [
            '',
            'Reported by',
            absence
                ? OTHER_DRIVER_TITLE
                : getQualifiedTitle(record.circumstances),
        ],
        rows: FACT_NAMES.map((name) => [
            findFact(myFacts, name).label,
            ...factLists.map((facts) => renderCell(findFact(facts, name))),
        ]),
        mergedCell: absence,
    });
}

/** The label has the count, because the end of the list can be cut. */
function renderAdditionalParties(parties) {
    const summaries = parties.map(({ driver, vehicle }) =>
        joinNonEmpty(
            [driver.name, vehicle.plate, driver.insurer, driver.policyNumber],
            ', ',
        ),
    );

    return renderRow(
        [
            formatCount(parties.length, 'more vehicle'),
            renderClampedValue(joinNonEmpty(summaries, '; ')),
        ],
        [20, 80],
    );
}

/** Who sends the report, and who else was involved. */
export function renderCoverParties(record) {
    const { additionalParties } = record;

    return html`<div class="cover-parties">
        ${renderMainParties(record)}
        ${
            additionalParties.length > 0 &&
            renderAdditionalParties(additionalParties)
        }
    </div>`;
}
