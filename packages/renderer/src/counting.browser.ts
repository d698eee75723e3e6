const { page: pageId, arrangement } = document.querySelector("main")?.dataset ?? {};

function count(event: object): void {
  navigator.sendBeacon("/events", JSON.stringify({ pageId, arrangement, ...event }));
}

count({ kind: "view", referrer: document.referrer });
addEventListener("click", ({ target }) => {
  const block = (target as Element).closest("a,summary")?.closest(".block");
  if (block) count({ kind: "tap", blockId: block.id });
});
