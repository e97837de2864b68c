const { projects, ...sharedConfig } = require("./jest.config");

// Repeats the tests of date rules in a zone east of UTC that has daylight saving time.
process.env.TZ = "Pacific/Auckland";

module.exports = {
  ...sharedConfig,
  projects: [
    {
      ...projects[0],
      displayName: "east",
      testMatch: [
        "<rootDir>/test/{lib,modules}/**/*.test.ts",
        "<rootDir>/test/**/{attendanceCalendar,logActivityDate,weekChart}.test.tsx",
      ],
    },
  ],
};
