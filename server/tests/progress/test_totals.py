from tests.records import build_game_result, build_review_log, build_writing_attempt, sync_records


def sync_logs(client, *logs):
    return sync_records(client, reviewLogs=list(logs))["user"]


def test_new_card_earns_two_xp_and_a_review_one(client):
    user = sync_logs(client, build_review_log("2026-03-01"), build_review_log("2026-03-02"))
    assert user["totalXp"] == 3


def test_second_grade_of_the_day_earns_nothing(client):
    sync_logs(client, build_review_log())
    assert sync_logs(client, build_review_log())["totalXp"] == 2


def test_late_earlier_log_takes_over_the_new_card_xp(client):
    sync_logs(client, build_review_log("2026-03-05"))
    assert sync_logs(client, build_review_log("2026-03-01"))["totalXp"] == 3


def test_undo_removes_the_xp_and_the_study_day(client):
    log = build_review_log()
    sync_logs(client, log)
    user = sync_logs(client, log | {"deleted": True, "updatedAt": 2000})
    assert (user["totalXp"], user["streak"], user["lastStudyDate"]) == (0, 0, None)


def test_undone_first_log_moves_the_new_card_xp_to_the_next(client):
    first_log = build_review_log("2026-03-01")
    sync_logs(client, first_log, build_review_log("2026-03-05"))
    assert sync_logs(client, first_log | {"deleted": True, "updatedAt": 2000})["totalXp"] == 2


def test_card_whose_only_log_is_undone_is_new_again(client):
    log = build_review_log("2026-03-01")
    sync_logs(client, log)
    sync_logs(client, log | {"deleted": True, "updatedAt": 2000})
    assert sync_logs(client, build_review_log("2026-03-05"))["totalXp"] == 2


def test_resent_log_cannot_move_to_another_day(client):
    log = build_review_log("2026-03-01")
    sync_logs(client, log)
    user = sync_logs(client, build_review_log("2026-03-02", id=log["id"], updatedAt=2000))
    assert (user["totalXp"], user["lastStudyDate"]) == (2, "2026-03-01")


def test_game_earns_at_most_twenty_xp(client):
    result = build_game_result(correct=30, total=30, xp=20)
    assert sync_records(client, gameResults=[result])["user"]["totalXp"] == 20


def test_character_earns_three_xp_once_a_day(client):
    attempts = [build_writing_attempt(), build_writing_attempt(), build_writing_attempt(char="大")]
    assert sync_records(client, writingAttempts=attempts)["user"]["totalXp"] == 6


def test_missed_day_restarts_the_streak(client):
    user = sync_logs(client, *(build_review_log(f"2026-03-0{day}") for day in (1, 2, 4)))
    assert (user["streak"], user["longestStreak"]) == (1, 2)


def test_daily_syncs_extend_and_restart_the_streak(client):
    users = [sync_logs(client, build_review_log(f"2026-03-0{day}")) for day in (1, 2, 4)]
    assert [(user["streak"], user["longestStreak"]) for user in users] == [(1, 1), (2, 2), (1, 2)]


def test_late_record_repairs_the_streak(client):
    sync_logs(client, *(build_review_log(f"2026-03-0{day}") for day in (1, 2, 4)))
    assert sync_logs(client, build_review_log("2026-03-03"))["streak"] == 4
