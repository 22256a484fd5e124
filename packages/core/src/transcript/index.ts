export { actionsFor, confirmationDuty, type MessageAction } from "./actions";
export { DraftSender } from "./draft-sender";
export { excerptOf } from "./excerpt";
export {
    mentionQueryAt,
    mentionsIn,
    type MentionText,
    withMention,
    withTypedMentions,
} from "./mentions";
export { countArrivals, rowsOf, type TranscriptRow, waitedSince } from "./rows";
export { type Segment, segmentsOf } from "./segments";
