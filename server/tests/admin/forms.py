import re

SCRIPT_TEXT = "<script>alert(1)</script>"
ESCAPED_SCRIPT_TEXT = "&lt;script&gt;alert(1)&lt;/script&gt;"


def read_csrf_token(browser):
    return re.search(r'name="csrf_token" value="(\w+)"', browser.get("/admin/sign-in").text)[1]


def submit_form(browser, path, files=None, **fields):
    data = {"csrf_token": read_csrf_token(browser)} | fields
    return browser.post(f"/admin{path}", data=data, files=files)


def submit_reel(browser, reel_id="new", video=None, **overrides):
    fields = {"title": "Хөг", "body": "Агуулга", "tag": "tip", "lang": "zh", "status": "published"}
    files = None if video is None else {"video": ("clip.mp4", video, "video/mp4")}
    return submit_form(browser, f"/reels/{reel_id}", files, **fields | overrides)


def is_script_escaped(response):
    return ESCAPED_SCRIPT_TEXT in response.text and SCRIPT_TEXT not in response.text
