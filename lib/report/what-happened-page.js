import {
    CIRCUMSTANCES_TITLE,
    getCircumstanceFacts,
} from '../domain/circumstances';
import { omitEmptyFacts } from '../domain/facts';
import { INJURIES_TITLE, listInjuries } from '../domain/injuries';
import { getInvolvedVehicles } from '../domain/involved-vehicles';
import { PERSON_LABELS } from '../domain/person';
import { joinNonEmpty } from '../domain/text-format';
import {
    renderBlock,
    renderFactTable,
    renderHeading,
    renderList,
    renderSection,
} from './blocks';
import { renderDamageBlock } from './damage-block';
import { html } from './html';
import { renderSceneBlocks } from './scene-blocks';
import { renderValue } from './template-parts';

// The account has its own block, and the cover prints otherPartyStatus.
const SEPARATELY_PRINTED_NAMES = ['account', 'otherPartyStatus'];

function renderAccount({ account }) {
    return (
        account !== '' &&
        renderBlock(html`<div class="account">${renderValue(account)}</div>`)
    );
}

function renderOtherAnswers(circumstances) {
    return renderFactTable(
        omitEmptyFacts(getCircumstanceFacts(circumstances)).filter(
            ({ name }) => !SEPARATELY_PRINTED_NAMES.includes(name),
        ),
    );
}

function toInjuryItem({ name, role, description, injured }) {
    const text = joinNonEmpty(
        [injured === 'unsure' && 'Not sure if hurt.', description],
        '\n',
    );

    return { cells: [name, role, text].map(renderValue) };
}

function renderInjuries(record) {
    return renderList({
        heading: renderHeading(INJURIES_TITLE),
        widths: [26, 26, 48],
        headerCells: ['Who', PERSON_LABELS.position, 'Description'],
        items: listInjuries(record).map(toInjuryItem),
    });
}

/** Returns false when the record has nothing for this page. */
export function renderWhatHappenedPage(record) {
    const vehicles = getInvolvedVehicles(record);
    const blocks = [
        renderAccount(record.circumstances),
        renderOtherAnswers(record.circumstances),
        ...renderSceneBlocks(record, vehicles),
        renderDamageBlock(vehicles),
        renderInjuries(record),
    ];

    return (
        blocks.some(Boolean) &&
        renderSection({
            title: CIRCUMSTANCES_TITLE,
            note: 'As stated by the person who made this record.',
            blocks,
        })
    );
}
