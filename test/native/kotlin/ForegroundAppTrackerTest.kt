import app.whitenoisefocus.domain.blocking.ActivityName
import app.whitenoisefocus.domain.blocking.ForegroundAppTracker

private val FEED = ActivityName("video", "Feed")
private val PLAYER = ActivityName("video", "Player")
private val NOTES = ActivityName("notes", "Editor")

private fun getPackagesAfter(supportsMultiResume: Boolean = true, record: ForegroundAppTracker.() -> Unit) =
    ForegroundAppTracker(supportsMultiResume).apply(record).getForegroundPackageNames()

fun runForegroundAppTrackerTests() {
    test("a paused app leaves the foreground") {
        val packageNames = getPackagesAfter {
            recordResume(FEED)
            recordPause(FEED, timeMs = 0)
            recordResume(NOTES)
        }
        assertEquals(setOf("notes"), packageNames)
    }

    test("split screen has two foreground apps") {
        val packageNames = getPackagesAfter {
            recordResume(FEED)
            recordResume(NOTES)
        }
        assertEquals(setOf("video", "notes"), packageNames)
    }

    test("without multi-resume the latest app replaces the previous one") {
        val packageNames = getPackagesAfter(supportsMultiResume = false) {
            recordResume(FEED)
            recordResume(NOTES)
        }
        assertEquals(setOf("notes"), packageNames)
    }

    test("an app stays in the foreground when one of two activities pauses") {
        val packageNames = getPackagesAfter {
            recordResume(FEED)
            recordResume(PLAYER)
            recordPause(FEED, timeMs = 0)
        }
        assertEquals(setOf("video"), packageNames)
    }

    test("the stop of an older instance does not remove the resumed one") {
        val packageNames = getPackagesAfter {
            recordPause(FEED, timeMs = 0)
            recordResume(FEED)
            recordStop(FEED, timeMs = 700)
        }
        assertEquals(setOf("video"), packageNames)
    }

    test("a crashed app leaves the foreground without a pause") {
        val packageNames = getPackagesAfter {
            recordPause(FEED, timeMs = 0)
            recordResume(FEED)
            recordStop(FEED, timeMs = 60_000)
        }
        assertEquals(emptySet(), packageNames)
    }

    test("clearing removes an app whose pause was lost") {
        val packageNames = getPackagesAfter {
            recordResume(FEED)
            clearActivities()
        }
        assertEquals(emptySet(), packageNames)
    }
}
