// Jest applies no className styles. Colours and layout are tested in the browser.
