appId: ${APP_ID}
name: "Acceptance 3: Share from browser"
tags: [not-yet-run]
---
- clearState
- openLink: ${ARTICLE_URL}
# Chrome, and Safari from iOS 26, keep Share in a menu.
- tapOn:
    text: Customi[sz]e and control Google Chrome|More
    optional: true
- tapOn: Share(…|\.\.\.)?
- tapOn: Article Text Speech
- assertVisible: Saved
- assertNotVisible: Backlog
- launchApp
- tapOn:
    id: item-row
- extendedWaitUntil:
    visible:
      id: sentence-0.*
    timeout: 30000
