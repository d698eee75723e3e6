import * as z from "zod";

import { BLOCK_TYPES, BLOCKS, type BlockContent, type BlockType } from "./block-types";
import { designSchema } from "./design/choices";
import { idSchema } from "./ids";
import { MAX_BIO_CHARACTERS } from "./limits";
import { pictureUrlSchema } from "./media";
import { placeSchema } from "./places";
import { PLAN_IDS } from "./plans";
import { ROLES } from "./rights";
import { slugSchema } from "./slugs";
import { stampsSchema } from "./stamps";
import { paragraphSchema, titleSchema } from "./text";
import { instantSchema, timeZoneSchema } from "./time";

type TypedContent = {
  [Type in BlockType]: { type: Type; config: z.input<(typeof BLOCKS)[Type]["schema"]> };
}[BlockType];

/** `fields` beside a block type and the config of that type. */
function withContent<Fields extends z.ZodObject>(
  fields: Fields,
): z.ZodType<z.output<Fields> & BlockContent, z.input<Fields> & TypedContent> {
  const variants = BLOCK_TYPES.map((type): z.ZodObject =>
    fields.extend({ type: z.literal(type), config: BLOCKS[type].schema }),
  );
  const error = `Block type must be one of ${BLOCK_TYPES.join(", ")}`;
  return z.discriminatedUnion("type", variants as [z.ZodObject], { error }) as never;
}

const showingSchema = z.object({
  hidden: z.boolean(),
  showFrom: instantSchema.nullable(),
  showUntil: instantSchema.nullable(),
});

const endsAfterItStarts = z.refine<{ showFrom?: string | null; showUntil?: string | null }>(
  ({ showFrom, showUntil }) => !showFrom || !showUntil || showFrom < showUntil,
  { path: ["showUntil"], error: "“Show until” must be later than “Show from”" },
);

export const blockSchema = withContent(
  showingSchema.extend({
    id: idSchema,
    pageId: idSchema,
    place: placeSchema,
    position: z.int(),
    deleted: z.boolean(),
    stamps: stampsSchema,
    updatedAt: instantSchema,
  }),
).check(endsAfterItStarts);
export type Block = z.output<typeof blockSchema>;

export const newBlockSchema = withContent(
  showingSchema.extend({ id: idSchema, place: placeSchema, updatedAt: instantSchema }).partial(),
).check(endsAfterItStarts);
export type NewBlock = z.output<typeof newBlockSchema>;

/** `config` holds the changed keys alone; `checkedConfig` checks them against the block. */
export const blockChangesSchema = showingSchema
  .extend({ config: z.record(z.string(), z.unknown()), deleted: z.boolean() })
  .partial()
  .check(endsAfterItStarts);
export type BlockChanges = z.output<typeof blockChangesSchema>;

/** The changed keys, normalised. Throws a ZodError when they would leave the block invalid. */
export function checkedConfig(
  block: BlockContent,
  changed: Record<string, unknown>,
): Record<string, unknown> {
  const { config } = z
    .object({ config: BLOCKS[block.type].schema })
    .parse({ config: { ...block.config, ...changed } }, { jitless: true });
  return Object.fromEntries(Object.entries(config).filter(([key]) => key in changed));
}

export const pageFieldsSchema = designSchema.safeExtend({
  title: titleSchema,
  slug: slugSchema,
  bio: paragraphSchema({ label: "Bio", max: MAX_BIO_CHARACTERS, mayBeEmpty: true }),
  avatarUrl: pictureUrlSchema.nullable(),
  timeZone: timeZoneSchema,
});
export type PageChanges = Partial<z.output<typeof pageFieldsSchema>>;

export const PAGE_STATUSES = ["draft", "published", "unpublished"] as const;

export const pageSchema = pageFieldsSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  ownerEmail: z.string(),
  /** The short link. */
  url: z.string(),
  status: z.enum(PAGE_STATUSES),
  checklist: z.record(z.enum(["photo", "block", "published", "shared", "firstVisit"]), z.boolean()),
  /** The caller's role. The plan and the payment status are those of `ownerId`. */
  role: z.enum(ROLES),
  plan: z.enum(PLAN_IDS),
  planExpiresAt: instantSchema.nullable(),
  paymentsActive: z.boolean(),
  /** Rises with every change to what a member or a visitor would see. */
  version: z.int(),
  stamps: stampsSchema,
  publishedAt: instantSchema.nullable(),
  updatedAt: instantSchema,
  blocks: z.array(blockSchema),
});
export type Page = z.output<typeof pageSchema>;
