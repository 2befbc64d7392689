import { getDriverFacts } from '../domain/driver';
import { findFact, isFactShown } from '../domain/facts';
import { getPartyFacts, getPartyTitle, PARTIES_TITLE } from '../domain/party';
import { getProfileFacts, MY_DETAILS_TITLE } from '../domain/profile';
import { getVehicleFacts, VEHICLE_TITLE } from '../domain/vehicle';
import { getAbsenceText } from './absent-party';
import { renderHeading, renderTable } from './blocks';
import { html } from './html';
import { splitIntoGroups } from './page-layout';
import { renderValue } from './template-parts';
import { estimateLineCount } from './text-size';

/** A label and two values, in percent. */
export const COLUMN_WIDTHS = [26, 37, 37];

// What fits a page below a heading and a header. A row's padding is 0.6 lines.
const MAX_TABLE_LINE_COUNT = 43;
const ROW_PADDING_LINE_COUNT = 0.6;

/** Returns one row of facts for each field that is shown for some party. */
function toFactRows(factLists) {
    return factLists[0]
        .map(({ name }) => factLists.map((facts) => findFact(facts, name)))
        .filter((facts) => facts.some(isFactShown));
}

function estimateRowLineCount(facts) {
    const lineCounts = facts.map(({ value }) =>
        estimateLineCount(value, COLUMN_WIDTHS[1]),
    );

    return Math.max(...lineCounts) + ROW_PADDING_LINE_COUNT;
}

/** Returns one group, unless the values are long enough to exceed a page. */
function splitRowsByPage(factRows) {
    const groups = [];
    let remainingLineCount = 0;

    for (const facts of factRows) {
        const lineCount = estimateRowLineCount(facts);

        if (lineCount > remainingLineCount) {
            groups.push([]);
            remainingLineCount = MAX_TABLE_LINE_COUNT;
        }

        groups[groups.length - 1].push(facts);
        remainingLineCount -= lineCount;
    }

    return groups;
}

function renderCell({ name, value }) {
    return name === 'plate'
        ? html`<strong>${renderValue(value)}</strong>`
        : renderValue(value);
}

/** Each of `factLists` is one party's column. */
function renderComparison({ heading, headerCells, factLists, mergedCell }) {
    return splitRowsByPage(toFactRows(factLists)).map((factRows, groupIndex) =>
        renderTable({
            heading: groupIndex === 0 && heading,
            widths: COLUMN_WIDTHS,
            headerCells,
            rows: factRows.map((facts) => [
                facts[0].label,
                ...facts.map(renderCell),
            ]),
            mergedCell,
        }),
    );
}

function renderBesideMyDetails({ record, title, otherFacts, absenceText }) {
    const myFacts = getProfileFacts(record.myDetails).filter(({ name }) =>
        findFact(otherFacts, name),
    );

    return renderComparison({
        headerCells: [title, MY_DETAILS_TITLE, 'Other driver and vehicle'],
        factLists: absenceText ? [myFacts] : [myFacts, otherFacts],
        mergedCell: absenceText,
    });
}

function renderAdditionalParties(parties) {
    const columns = parties.map((party, partyIndex) => ({
        title: getPartyTitle(partyIndex),
        facts: getPartyFacts(party),
    }));

    return splitIntoGroups(columns, 2).map((pair, pairIndex) =>
        renderComparison({
            heading: pairIndex === 0 && renderHeading(PARTIES_TITLE),
            headerCells: [
                'Driver and vehicle',
                ...pair.map(({ title }) => title),
            ],
            factLists: pair.map(({ facts }) => facts),
        }),
    );
}

export function renderPartyTables(record) {
    return [
        renderBesideMyDetails({
            record,
            title: 'Driver',
            otherFacts: getDriverFacts(record.otherDriver),
            absenceText: getAbsenceText(record, 'otherDriver'),
        }),
        renderBesideMyDetails({
            record,
            title: VEHICLE_TITLE,
            otherFacts: getVehicleFacts(record.otherVehicle),
            absenceText: getAbsenceText(record, 'otherVehicle'),
        }),
        renderAdditionalParties(record.additionalParties),
    ];
}
