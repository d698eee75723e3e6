export const TEST_LOGINS = {
  free: { email: "free@example.com", password: "fingerpost-dev" },
  premium: { email: "premium@example.com", password: "fingerpost-dev" },
  editor: { email: "editor@example.com", password: "fingerpost-dev" },
};

export const SAMPLE_SLUG = "kiln";
