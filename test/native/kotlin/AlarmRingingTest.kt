import java.time.LocalDate

private val NONE = emptyList<String>()

fun runAlarmRingingTests() {
    val daily = createState(createAlarm("06:30"))
    val ringing = daily.advanceTo("06:30")
    val snoozed = ringing.snoozeAlarm("a", toEpochSec("06:31"))

    test("an alarm is silent one second before it is due") {
        assertEquals(NONE, daily.advanceTo("06:29:59").listRingingIds())
    }

    test("an alarm rings when it is due") {
        assertEquals(listOf("a"), ringing.listRingingIds())
    }

    test("the occurrence's date is recorded when ringing starts") {
        assertEquals(LocalDate.parse("2027-01-11"), ringing.statuses.single().lastOccurrenceDate)
    }

    test("reconciling during the ringing period changes nothing") {
        assertEquals(ringing, ringing.advanceTo("06:41:59"))
    }

    test("an occurrence from before the alarm was armed is neither rung nor missed") {
        val transition = createState(createAlarm("06:30", armedAt = "06:31")).getTransition("06:32")
        assertEquals(NONE, transition.state.listRingingIds() + transition.listMissedIds())
    }

    test("the gain rises linearly over the fade-in and stays at 1") {
        val alarm = ringing.listRingingAlarms().single()
        val gains = listOf("06:30", "06:31", "06:32", "06:40").map { alarm.getGain(toEpochSec(it) * 1000) }
        assertEquals(listOf(0f, 0.5f, 1f, 1f), gains)
    }

    test("ringing ends 10 minutes after the fade-in") {
        assertEquals(NONE, ringing.advanceTo("06:42").listRingingIds())
    }

    test("a timeout is reported as missed once") {
        val timeout = ringing.getTransition("06:42")
        assertEquals(listOf("a"), timeout.listMissedIds() + timeout.state.getTransition("06:43").listMissedIds())
    }

    test("a stopped occurrence does not ring again") {
        assertEquals(NONE, ringing.stopAlarm("a").advanceTo("06:30").listRingingIds())
    }

    test("tomorrow's wake-up is scheduled while today's occurrence rings") {
        assertEquals(toEpochSec("2027-01-12T06:30"), ringing.getWakeUpSec("06:30"))
    }

    test("a one-time alarm has no wake-up after it rang") {
        assertEquals(null, createState(createAlarm("06:30", dueDate = "2027-01-11")).getWakeUpSec("06:30"))
    }

    test("a snooze at 06:31 schedules a wake-up at 06:36") {
        assertEquals(toEpochSec("06:36"), snoozed.getWakeUpSec("06:31"))
    }

    test("a snoozed alarm is silent until its snooze ends") {
        assertEquals(NONE, snoozed.advanceTo("06:35:59").listRingingIds())
    }

    test("a snoozed alarm rings again with a new fade-in") {
        assertEquals(toEpochSec("06:36"), snoozed.advanceTo("06:36").listRingingAlarms().single().sinceSec)
    }

    test("Stop has no effect on a snoozed alarm") {
        assertEquals(snoozed, snoozed.stopAlarm("a"))
    }

    test("Snooze has no effect on a stopped alarm") {
        val stopped = ringing.stopAlarm("a")
        assertEquals(stopped, stopped.snoozeAlarm("a", toEpochSec("06:31")))
    }

    test("a new armedAtSec cancels a snooze") {
        val rearmed = snoozed.replaceAlarms(createAlarm("06:30", armedAt = "06:32"))
        assertEquals(toEpochSec("2027-01-12T06:30"), rearmed.getWakeUpSec("06:32"))
    }

    test("an entry that changes with the same armedAtSec keeps ringing") {
        val updated = ringing.replaceAlarms(createAlarm("06:30").copy(soundPath = "/rain.wav"))
        assertEquals(ringing.statuses, updated.advanceTo("06:31").statuses)
    }

    test("an alarm that leaves the plan is forgotten") {
        assertEquals(emptyList(), ringing.replaceAlarms().advanceTo("06:31").statuses)
    }

    runConcurrentAlarmTests()
    runLateStartTests()
}

private fun runConcurrentAlarmTests() {
    val overlapping = createState(createAlarm("06:35", id = "b"), createAlarm("06:30"))
        .advanceTo("06:30")
        .advanceTo("06:35")

    test("alarms with the same time both ring") {
        val state = createState(createAlarm("06:30"), createAlarm("06:30", id = "b"))
        assertEquals(listOf("a", "b"), state.advanceTo("06:30").listRingingIds())
    }

    test("overlapping alarms are listed in the order that they started") {
        assertEquals(listOf("a", "b"), overlapping.listRingingIds())
    }

    test("stopping one alarm leaves the other ringing") {
        assertEquals(listOf("b"), overlapping.stopAlarm("a").listRingingIds())
    }

    test("the timeout of one alarm leaves the other ringing") {
        assertEquals(listOf("b"), overlapping.advanceTo("06:42").listRingingIds())
    }

    test("the wake-up is the earliest of all alarms") {
        val state = createState(createAlarm("07:00", id = "b"), createAlarm("06:30"))
        assertEquals(toEpochSec("06:30"), state.getWakeUpSec("01:00"))
    }
}

private fun runLateStartTests() {
    val daily = createState(createAlarm("06:30"))

    test("a boot inside the ringing period starts the whole period") {
        assertEquals(toEpochSec("06:53"), daily.advanceTo("06:41").listRingingAlarms().single().timeoutAtSec)
    }

    test("a boot after the ringing period does not ring") {
        assertEquals(NONE, daily.advanceTo("06:42").listRingingIds())
    }

    test("weeks without power are reported as one missed alarm") {
        val boot = daily.getTransition("2027-02-20T12:00")
        val nextTransition = boot.state.getTransition("2027-02-20T12:01")
        assertEquals(listOf("a"), boot.listMissedIds() + nextTransition.listMissedIds())
    }

    test("a one-time alarm that is weeks overdue is missed") {
        val state = createState(createAlarm("06:30", dueDate = "2027-01-11"))
        assertEquals(listOf("a"), state.getTransition("2027-02-20T06:30").listMissedIds())
    }

    test("a snooze that ended long before the boot is missed") {
        val snoozed = daily.advanceTo("06:30").snoozeAlarm("a", toEpochSec("06:31"))
        assertEquals(listOf("a"), snoozed.getTransition("08:00").listMissedIds())
    }
}
