import java.time.Instant
import java.time.ZoneId

/** Follows the wake-ups through 2027 as AlarmManager would, and returns the local date of each ring. */
private fun listRingDates(time: String, zone: ZoneId): List<String> {
    val startSec = toEpochSec("2026-12-31T23:59:59", zone)
    var state = createState(createAlarm(time).copy(armedAtSec = startSec))
    var nowSec = startSec
    return List(365) {
        nowSec = checkNotNull(state.getUpcomingAlarm(nowSec, zone)).atSec
        state = state.advanceTo(nowSec, zone).state
        assertEquals(listOf("a"), state.listRingingIds())
        state = state.stopAlarm("a")
        Instant.ofEpochSecond(nowSec).atZone(zone).toLocalDate().toString()
    }
}

fun runAlarmClockChangeTests() {
    val daily = createState(createAlarm("07:00"))
    val stopped = daily.advanceTo("07:00").stopAlarm("a")

    for (zoneName in listOf("Europe/Berlin", "America/Santiago", "Australia/Lord_Howe", "Asia/Kathmandu")) {
        for (time in listOf("00:00", "00:30", "01:45", "02:15", "02:30", "23:30")) {
            test("a daily $time rings once on each day of a year in $zoneName") {
                val dates = listRingDates(time, ZoneId.of(zoneName))
                assertEquals(365 to "2027-12-31", dates.distinct().size to dates.last())
            }
        }
    }

    test("an alarm keeps its wall-clock time in a new zone") {
        assertEquals(toEpochSec("07:00", LONDON), daily.advanceTo("01:00").getWakeUpSec("01:00", LONDON))
    }

    test("travelling west does not repeat today's occurrence") {
        assertEquals(toEpochSec("2027-01-12T07:00", LONDON), stopped.getWakeUpSec("06:10", LONDON))
    }

    test("travelling east past the alarm time reports it as missed") {
        assertEquals(listOf("a"), daily.advanceTo("06:30", LONDON).getTransition("07:31").listMissedIds())
    }

    test("a small clock correction does not repeat the occurrence") {
        assertEquals(toEpochSec("2027-01-12T07:00"), stopped.getWakeUpSec("06:55"))
    }

    test("an alarm rings after the clock is set days ahead and back") {
        assertEquals(toEpochSec("07:00"), daily.advanceTo("2027-01-20T12:00").getWakeUpSec("01:00"))
    }

    test("an alarm that was armed under a clock set ahead rings after the correction") {
        val corrected = createState(createAlarm("07:00", armedAt = "2028-01-01T00:00")).advanceTo("01:00")
        assertEquals(listOf("a"), corrected.advanceTo("07:00").listRingingIds())
    }

    test("setting the clock back does not lengthen a snooze") {
        val snoozed = daily.advanceTo("07:00").snoozeAlarm("a", toEpochSec("07:01"))
        assertEquals(toEpochSec("06:35"), snoozed.getWakeUpSec("06:30"))
    }

    test("setting the clock back does not hold a ringing alarm at gain 0") {
        val alarm = daily.advanceTo("07:00").advanceTo("06:30").listRingingAlarms().single()
        assertEquals(0.5f, alarm.getGain(toEpochSec("06:31") * 1000))
    }
}
